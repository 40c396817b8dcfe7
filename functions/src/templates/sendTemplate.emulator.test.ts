import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { DAY_MS, getCollectionPath, hasTemplateArrived } from '@boothline/domain';
import { expect, onTestFinished } from 'vitest';

import { createTemporaryDirectory } from '../../../agent/src/testing/temporaryFiles';
import { createSimulatedBooth } from '../../../dev/booths/simulatedBooth';
import {
  createTestEvent,
  matchCallableError,
  signInStaff,
  test,
} from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent } from '../../../dev/testing/testAgent';
import { addTemplate, createTestLayout, readPixel } from '../../../dev/testing/testTemplates';

const POLL_OPTIONS = { timeout: 15_000 };

async function sendToBooth(operator, templateId, { boothId }, sendId = randomUUID()) {
  const request = { templateId, boothIds: [boothId], sendId };
  return (await operator.call('sendTemplate', request)).deliveryIds[0];
}

async function getDocument(host, { orgId }, collection, id) {
  return (
    await host.firestore.collection(getCollectionPath(orgId, collection)).doc(id).get()
  ).data();
}
const getDelivery = (host, owner, id) => getDocument(host, owner, 'templateDeliveries', id);
const pollCommandIds = async (agent) => (await agent.poll()).body.commands.map(({ id }) => id);

test('a delivery by staff stays queued until the booth reports it', async ({
  clock,
  host,
  owner,
  agent,
}) => {
  const templateId = await addTemplate(owner);
  const id = await sendToBooth(await signInStaff(host, owner), templateId, agent);
  await agent.poll();
  clock.advance(30 * DAY_MS);
  await host.runSchedules();

  expect(await pollCommandIds(agent)).toEqual([id]);
  expect(await getDelivery(host, owner, id)).toMatchObject({ status: 'queued' });
  const { body } = await agent.post(`templates/${templateId}`, {});
  expect((await fetch(body.overlay.url)).status).toBe(200);
  await agent.sendResult(id);
  expect(await getDelivery(host, owner, id)).toMatchObject({ status: 'delivered' });
});

test('records the booth’s reason for a failure', async ({ host, owner, agent }) => {
  const id = await sendToBooth(owner, await addTemplate(owner), agent);

  await agent.sendResult(id, { status: 'failed', errorText: 'Disk full' });

  expect(await getDelivery(host, owner, id)).toMatchObject({
    status: 'failed',
    failure: 'boothError',
    errorText: 'Disk full',
  });
});

test('the newest wins, also over a repeated older request', async ({ host, owner, agent }) => {
  const templateId = await addTemplate(owner);
  const olderId = await sendToBooth(owner, templateId, agent, 'older');
  const newerId = await sendToBooth(owner, templateId, agent, 'newer');

  expect(await sendToBooth(owner, templateId, agent, 'older')).toBe(olderId);
  expect(await pollCommandIds(agent)).toEqual([newerId]);
  expect(await getDelivery(host, owner, olderId)).toMatchObject({
    status: 'failed',
    failure: 'superseded',
  });
});

test('a queued delivery reaches the booth’s next PC', async ({ host, owner, agent }) => {
  const id = await sendToBooth(owner, await addTemplate(owner), agent);

  const nextAgent = await pairTestAgent(host, owner, { boothId: agent.boothId });

  expect(await pollCommandIds(nextAgent)).toEqual([id]);
});

test('sends to no booth if one is unknown', async ({ owner, agent }) => {
  const request = {
    templateId: await addTemplate(owner),
    boothIds: [agent.boothId, 'unknown'],
    sendId: 'send',
  };

  await expect(owner.call('sendTemplate', request)).rejects.toMatchObject(
    matchCallableError('boothNotFound'),
  );
  expect(await pollCommandIds(agent)).toEqual([]);
});

test('neither sends nor assigns a missing template or one without a slot', async ({
  owner,
  agent,
}) => {
  const slotlessId = await addTemplate(owner, { layout: createTestLayout({ layers: [] }) });

  for (const [templateId, code] of [
    [slotlessId, 'templateHasNoSlot'],
    ['unknown', 'templateNotFound'],
  ]) {
    const event = { ...createTestEvent([agent.boothId]), templateId };
    await expect(sendToBooth(owner, templateId, agent)).rejects.toMatchObject(
      matchCallableError(code),
    );
    await expect(owner.call('saveEvent', event)).rejects.toMatchObject(matchCallableError(code));
  }
});

test('a booth cannot fetch another organization’s template', async ({ host, agent }) => {
  const templateId = await addTemplate(await host.signIn());

  expect(await agent.post(`templates/${templateId}`, {})).toMatchObject(
    matchRefusal(404, 'templateNotFound'),
  );
});

test('deleting a template withdraws it from booths and events', async ({ host, owner, agent }) => {
  const templateId = await addTemplate(owner);
  const { eventId } = await owner.call('saveEvent', {
    ...createTestEvent([agent.boothId]),
    templateId,
  });
  const id = await sendToBooth(owner, templateId, agent);

  await owner.call('deleteTemplate', { templateId });

  expect(await getDelivery(host, owner, id)).toMatchObject({ failure: 'templateUnavailable' });
  expect(await getDocument(host, owner, 'events', eventId)).toMatchObject({ templateId: null });
  expect(await agent.listRefreshes()).toHaveLength(2);
  expect((await agent.getConfig()).eventTemplates).toBeUndefined();
});

test('a template that is assigned during an event dates from then', async ({
  clock,
  owner,
  agent,
}) => {
  const event = {
    ...createTestEvent([agent.boothId], -1, 5),
    templateId: await addTemplate(owner),
  };
  const startsAt = new Date(clock.now()).toISOString();
  const { eventId } = await owner.call('saveEvent', event);
  clock.advance(1000);
  await owner.call('saveEvent', { ...event, id: eventId, name: 'Renamed' });

  expect((await agent.getConfig()).eventTemplates).toMatchObject([{ eventId, startsAt }]);
});

test('the template of an event that is moved to the present dates from then', async ({
  clock,
  owner,
  agent,
}) => {
  const templateId = await addTemplate(owner);
  const { eventId } = await owner.call('saveEvent', {
    ...createTestEvent([agent.boothId], 2, 5),
    templateId,
  });
  clock.advance(1000);

  await owner.call('saveEvent', {
    ...createTestEvent([agent.boothId], -1, 5),
    templateId,
    id: eventId,
  });

  const startsAt = new Date(clock.now()).toISOString();
  expect((await agent.getConfig()).eventTemplates).toMatchObject([{ eventId, startsAt }]);
});

test('a real agent receives a template on reconnect, and an event’s edits ahead of time', async ({
  host,
  owner,
}) => {
  const stateDirectory = await createTemporaryDirectory();
  const booth = await createSimulatedBooth({ serverUrl: host.agentUrl, stateDirectory });
  onTestFinished(() => booth.stop());
  const boothId = await booth.pair((await owner.call('createPairingCode', {})).code, 'Mirror 1');
  const getBooth = () => getDocument(host, owner, 'booths', boothId);
  const templateId = await addTemplate(owner);

  booth.setNetworkConnected(false);
  const id = await sendToBooth(owner, templateId, { boothId });
  booth.setNetworkConnected(true);
  await expect
    .poll(() => getDelivery(host, owner, id), POLL_OPTIONS)
    .toMatchObject({ status: 'delivered' });
  await owner.call('saveEvent', { ...createTestEvent([boothId]), templateId });
  const layout = createTestLayout({ background: { color: '#0000ff' } });
  await addTemplate(owner, { id: templateId, baseRevision: 1, layout });
  await expect
    .poll(
      async () => hasTemplateArrived(await getBooth(), { templateId, revision: 2 }),
      POLL_OPTIONS,
    )
    .toBe(true);

  const overlayPath = path.join(booth.templateDirectory, 'overlay.png');
  expect(await readPixel(overlayPath, 50, 50)).toEqual([255, 0, 0, 255]);
  expect((await getBooth()).templates.current).toMatchObject({ templateId, revision: 1 });
});
