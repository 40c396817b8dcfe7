import { HOUR_MS } from '@boothline/domain';

import { ASK_ASSISTANT_URL, openAssistant, sendQuestion } from '../support/assistant';
import { expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';
import { pairStandInAgent } from '../support/standInAgent';

test.slow();

test('guides', async ({ app, page, context, email }) => {
  await app.signIn(email);
  await expect(app.getText('No booths yet')).toBeVisible();
  await captureScreen(page, 'help-link-empty-fleet');
  await page.getByRole('link', { name: 'How to set up a booth' }).tap();
  await captureScreen(page, 'help-guide');
  await app.goBack();

  await app.tapButton('Add Booth');
  await captureScreen(page, 'help-link-add-booth');
  await app.goBack();

  await app.openTab('Help');
  await captureScreen(page, 'help-guides');
  await page.setViewportSize(SMALL_PHONE);
  await app.getField('Search guides').fill('pritner');
  await captureScreen(page, 'help-search');
  await app.tapButton(/^No printer reported/);
  await captureScreen(page, 'help-guide-section');
  await app.goBack();
  await app.getField('Search guides').fill('invoices');
  await captureScreen(page, 'help-search-empty');
  await app.chooseOption('Assistant');
  await captureScreen(page, 'help-assistant-small-phone');
  await context.setOffline(true);
  await captureScreen(page, 'help-assistant-offline');
});

test('guide links on a booth', async ({ app, page, backend, owner, email }) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await agent.sendHeartbeat({
    uploads: {
      waitingCount: 0,
      refusedCount: 1,
      refusedFiles: [{ fileName: 'IMG_0412.jpg', reason: 'tooLarge' }],
    },
  });
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await captureScreen(page, 'help-link-no-printer');
  await agent.reportPrinter({ error: 'Paper jam', errorCode: 'paperJam' });
  await captureScreen(page, 'help-link-printer-error');
  await agent.sendHeartbeat({ isDisplayDown: true });
  await app.tapButton(/^Lock & schedule/);
  await captureScreen(page, 'help-link-display-down');
});

test('guide links in empty states', async ({ app, page, backend, owner, email }) => {
  const { boothId } = await pairStandInAgent(backend, owner, 'Mirror 1');
  await owner.call('saveEvent', {
    name: 'Garden Wedding',
    customerName: 'Customer',
    startsAt: new Date().toISOString(),
    endsAt: new Date(Date.now() + HOUR_MS).toISOString(),
    timeZone: 'UTC',
    boothIds: [boothId],
    albumEnabled: true,
  });
  await app.signIn(email);
  await app.openEvent('Garden Wedding');
  for (const section of ['Gallery', 'Guestbook']) {
    await app.chooseOption(section);
    await page.getByRole('link', { name: /^How/ }).scrollIntoViewIfNeeded();
    await captureScreen(page, `help-link-${section.toLowerCase()}`);
  }
  await app.chooseOption('Details');
  await app.tapButton(/Printer not reported/);
  await captureScreen(page, 'help-link-readiness');
  await page.getByRole('link', { name: 'How to connect a printer' }).tap();
  await expect(page.getByRole('heading', { name: 'No printer reported' })).toBeInViewport();

  await app.open();
  await app.tapButton('Stats');
  await captureScreen(page, 'help-link-stats');
  await app.goBack();
  await app.tapButton('Account');
  await app.tapButton(/^Team/);
  await captureScreen(page, 'help-link-team');
  await app.open();
  await app.openTab('Templates');
  await captureScreen(page, 'help-link-templates');
});

test('assistant', async ({ app, page, email, demoFleet: _ }) => {
  await app.signIn(email);
  await openAssistant(app);
  await expect(app.getText('Ask about your booths')).toBeVisible();
  await captureScreen(page, 'help-assistant-empty');

  async function captureAnswer(question: string, name: string) {
    await sendQuestion(app, question);
    await expect(app.getText('Looking that up…')).toBeHidden();
    await captureScreen(page, `help-assistant-${name}`);
  }
  await captureAnswer('Is everything OK?', 'fleet');
  await captureAnswer('What events are on today?', 'events');
  await captureAnswer('How do I clear a paper jam?', 'guides');
  await captureAnswer('Restart Mirror 1', 'command');
  await page.route(ASK_ASSISTANT_URL, (route) => route.abort(), { times: 1 });
  await captureAnswer('How much should I charge for a wedding?', 'failure');

  const resumeRequests = await app.stallRequests(ASK_ASSISTANT_URL);
  await app.tapButton('Retry');
  await captureScreen(page, 'help-assistant-answering');
  resumeRequests();
  await page.setViewportSize(SMALL_PHONE);
  await app.getField('Your question').fill('A very long question. '.repeat(24));
  await captureScreen(page, 'help-assistant-too-long');
  await app.tapButton('Clear chat');
  await captureScreen(page, 'help-assistant-clear');
});
