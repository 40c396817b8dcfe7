import { ASK_ASSISTANT_URL, openAssistant, sendQuestion } from '../support/assistant';
import { expect, test } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

test('assistant: answers from the fleet and the guides, refuses a command and survives a failure', async ({
  app,
  page,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror *1*');
  await agent.reportPrinter({ paperPct: 14, ribbonPct: 14, remainingPrints: 56 });
  await app.signIn(email);
  await openAssistant(app);

  await app.tapButton('Which booths are low on paper?');
  await expect(app.getText('Mirror *1*: running, 14% paper, 56 prints left.')).toBeVisible();
  await page.getByRole('link', { name: 'Mirror *1*' }).tap();
  await expect(app.getButton('Shutdown')).toBeVisible();
  await app.goBack();

  await sendQuestion(app, 'Restart Mirror 1');
  await expect(app.getText(/^I can’t run commands/).first()).toBeVisible();
  const commands = backend.firestore.collection(`organizations/${owner.orgId}/commands`);
  expect((await commands.where('type', '==', 'restart').get()).size).toBe(0);

  const question = 'forgot the staff pin';
  await page.route(ASK_ASSISTANT_URL, (route) => route.abort(), { times: 1 });
  await sendQuestion(app, question);
  await expect(app.getText('Assistant unavailable, try again')).toBeVisible();
  await app.tapButton('Retry');
  await app.tapButton('Set shutdown and staff PINs');
  await expect(page.getByRole('heading', { name: 'Forgotten or blocked PIN' })).toBeInViewport();

  await app.open();
  await openAssistant(app);
  await expect(app.getText(question)).toHaveCount(1);
  await expect(app.getText('From the guides')).toBeInViewport();
  await app.tapButton('Clear chat');
  await expect(app.getText('Clear this chat?')).toBeVisible();
  await app.tapButton('Clear chat');
  await expect(app.getText('Ask about your booths')).toBeVisible();
});
