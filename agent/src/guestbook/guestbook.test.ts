import { EVENT_MARGIN_MS, HOUR_MS } from '@boothline/domain';
import { expect, test } from 'vitest';

import { GUESTBOOK } from '../display/testing/fakeDisplayModel';
import { createConfiguredBooth } from '../testing/configuredBooth';
import { advanceTime } from '../testing/testBooth';
import { guestbookSettingsSchema } from './guestbookSettings';

/** The booth's only event ends in an hour. */
async function createEventBooth(albumEnabled = true) {
  const booth = await createConfiguredBooth();
  const [startsAt, endsAt] = [-HOUR_MS, HOUR_MS].map((ms) => booth.server.getTime(ms));
  await booth.changeConfig({ albumEvents: [{ startsAt, endsAt, albumEnabled }] });
  return booth;
}

test('is off until it is switched on', async () => {
  const booth = await createEventBooth();
  expect(booth.getContent().guestbook).toBeNull();
  await booth.agent.guestbook.saveSettings(GUESTBOOK);
  expect(booth.getContent().guestbook).toEqual(GUESTBOOK);
});

test('is offered after a reboot with no network', async () => {
  const booth = await createEventBooth();
  await booth.agent.guestbook.saveSettings(GUESTBOOK);
  await booth.rebootOffline();
  expect(booth.getContent().guestbook).toEqual(GUESTBOOK);
});

test('is not offered during an event whose album is off', async () => {
  const booth = await createEventBooth(false);
  await booth.agent.guestbook.saveSettings(GUESTBOOK);
  expect(booth.getContent().guestbook).toBeNull();
});

test('is offered until the margin after the event has passed', async () => {
  const booth = await createEventBooth();
  await booth.agent.guestbook.saveSettings(GUESTBOOK);
  await advanceTime(HOUR_MS + EVENT_MARGIN_MS - 5000);
  expect(booth.getContent().guestbook).toEqual(GUESTBOOK);
  await advanceTime(10_000);
  expect(booth.getContent().guestbook).toBeNull();
});

test.each(['', '0', '45', 'long'])('refuses the time limit %j', (timeLimitSec) => {
  expect(guestbookSettingsSchema.safeParse({ ...GUESTBOOK, timeLimitSec }).success).toBe(false);
});
