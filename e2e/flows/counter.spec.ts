import { expect, test } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

test('acceptance 6: after a reset at 500 the counter shows 12 at 512, and hiding it removes it from the card', async ({
  app,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await agent.reportPrinter({ totalPrints: 500 });
  await app.signIn(email);
  const card = app.getBoothCard('Mirror 1');
  await expect(card).toContainText('500Prints');

  await app.openBooth('Mirror 1');
  await app.tapButton(/^Counter/);
  await app.tapButton(/^Reset counter/);
  await app.tapButton('Reset');
  await expect(app.getButton('Reset')).toBeHidden();
  await agent.reportPrinter({ totalPrints: 512 });
  await expect(app.getText('12')).toBeVisible();

  await app.setSwitch('Show counter', false);
  await app.goBack();
  await app.goBack();
  await expect(card).toContainText('Paper');
  await expect(card).not.toContainText('Prints');
});
