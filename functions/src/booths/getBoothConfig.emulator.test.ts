import { getImageKey } from '@boothline/domain';
import { expect, vi } from 'vitest';

import { createTestEvent, test } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent } from '../../../dev/testing/testAgent';

test('a new booth has no lock, PIN or event', async ({ agent }) => {
  expect(await agent.getConfig()).toMatchObject({
    name: 'Lobby',
    lockEnforced: false,
    lockImage: null,
    shutdownPinHash: null,
    staffPinHash: null,
    events: [],
  });
});

test("lists the booth's unfinished events, earliest first", async ({ agent, host, owner }) => {
  const saveEvent = async ({ boothId }, ...hours) =>
    (await owner.call('saveEvent', createTestEvent([boothId], ...hours))).eventId;
  const futureId = await saveEvent(agent, 5);
  const currentId = await saveEvent(agent, -1, 1);
  await saveEvent(agent, -5);
  await saveEvent(await pairTestAgent(host, owner), 3);

  expect((await agent.getConfig()).events.map(({ id }) => id)).toEqual([currentId, futureId]);
});

test('lists ended events too in albumEvents', async ({ agent, owner }) => {
  const events = [-9, -5, 3].map((startHour) => ({
    ...createTestEvent([agent.boothId], startHour),
    albumEnabled: startHour !== -5,
  }));
  for (const event of events) await owner.call('saveEvent', event);

  expect((await agent.getConfig()).albumEvents).toEqual(
    events.map(({ startsAt, endsAt, albumEnabled }) => ({ startsAt, endsAt, albumEnabled })),
  );
});

test('signs the lock image', async ({ agent, host, owner }) => {
  const key = getImageKey(owner.orgId, 'lock', 'image');
  await host.mediaStore.put(key, Buffer.from('bytes'), 'image/jpeg');
  await agent.boothRef.update({ lockImageKey: key });

  const { lockImage } = await agent.getConfig();

  expect(await (await fetch(lockImage.url)).text()).toBe('bytes');
});

test('omits only the lock image URL while storage fails', async ({ agent, host, owner }) => {
  const key = getImageKey(owner.orgId, 'lock', 'image');
  await agent.boothRef.update({ lockEnforced: true, lockImageKey: key });
  vi.spyOn(host.mediaStore, 'getUrl').mockRejectedValue(new Error('unavailable'));

  expect(await agent.getConfig()).toMatchObject({
    lockEnforced: true,
    lockImage: { key, url: null },
  });
});

test('refuses a revoked token', async ({ agent, host, owner }) => {
  await pairTestAgent(host, owner, { boothId: agent.boothId });

  expect(await agent.post('config', {})).toMatchObject(matchRefusal(401, 'invalidToken'));
});
