import { expect, test } from '../support/fixtures';
import { pairStandInAgent } from '../support/standInAgent';

test('acceptance 9: 200 views and 30 sessions show 15.0%, and no views show a dash', async ({
  app,
  page,
  backend,
  owner,
  email,
}) => {
  const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
  await app.signIn(email);
  await app.tapButton('Stats');
  await app.chooseOption('7 days');
  await expect(page.getByLabel('Conversion: —')).toBeVisible();
  await expect(app.getText('No activity in this range')).toBeVisible();

  const time = Date.now();
  await agent.reportStats(time, { views: 200, sessions: 30 });
  await expect(page.getByLabel('Conversion: 15.0%')).toBeVisible();

  await agent.reportStats(time, { views: 200, sessions: 30, prints: 1 });
  await expect(page.getByLabel('Prints: 1')).toBeVisible();
  await expect(page.getByLabel('Views: 200')).toBeVisible();
});

test.describe('in UTC+5:30', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('stats: a local day and its hours begin at half past the UTC hour', async ({
    app,
    page,
    backend,
    owner,
    email,
  }) => {
    const agent = await pairStandInAgent(backend, owner, 'Mirror 1');
    const day = new Date(Date.now() - 3 * 24 * 3600_000).toISOString().slice(0, 10);
    const midnight = Date.parse(`${day}T00:00+05:30`);
    await agent.reportStats(midnight - 60_000, { sessions: 100 });
    await agent.reportStats(midnight, { sessions: 2 });
    await agent.reportStats(midnight + 59 * 60_000, { sessions: 3 });
    await agent.reportStats(midnight + 60 * 60_000, { sessions: 4 });

    await app.signIn(email);
    await app.openBooth('Mirror 1');
    await app.tapButton('Stats');
    await app.chooseOption('Custom');
    await page.getByLabel('From').fill(day);
    await expect(page.getByLabel('Sessions: 9')).toBeVisible();
    await expect(page.getByLabel('00:00 – 01:00: 5. 01:00 – 02:00: 4')).toBeVisible();
  });
});
