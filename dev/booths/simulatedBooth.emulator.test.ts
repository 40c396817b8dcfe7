import {
  getCollectionPath,
  HOUR_MS,
  MINUTE_MS,
  type ImagePurpose,
  type CommandType,
  type OrganizationCollection,
} from '@boothline/domain';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { postSetupForm } from '../../agent/src/testing/postSetupForm';
import { createTemporaryDirectory } from '../../agent/src/testing/temporaryFiles';
import type { OperatorClient } from '../backend/operatorClient';
import { FakeClock } from '../testing/fakeClock';
import { startTestHost, type TestHost } from '../testing/testHost';
import { createSimulatedBooth, type SimulatedBoothOptions } from './simulatedBooth';

const POLL_OPTIONS = { timeout: 15_000 };
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);
let host: TestHost;

beforeAll(async () => {
  host = await startTestHost({ runSchedules: false });
});
afterAll(() => host.stop());

async function createBooth(options: Partial<SimulatedBoothOptions> = {}) {
  const stateDirectory = await createTemporaryDirectory();
  const booth = await createSimulatedBooth({
    serverUrl: host.agentUrl,
    stateDirectory,
    ...options,
  });
  onTestFinished(() => booth.stop());
  return booth;
}

async function createPairedBooth(options?: Partial<SimulatedBoothOptions>) {
  const owner = await host.signIn();
  const booth = await createBooth(options);
  const { code } = await owner.call('createPairingCode', {});
  const boothId = await booth.pair(code, 'Mirror 1');

  const expectDocument = (collection: OrganizationCollection, id: string, expected: object) => {
    const reference = host.firestore.collection(getCollectionPath(owner.orgId, collection)).doc(id);
    return expect
      .poll(async () => (await reference.get()).data(), POLL_OPTIONS)
      .toMatchObject(expected);
  };
  return {
    owner,
    booth,
    boothId,
    code,
    expectDocument,
    updateBooth: (changes: object) =>
      host.firestore
        .collection(getCollectionPath(owner.orgId, 'booths'))
        .doc(boothId)
        .update(changes),
    expectBooth: (expected: object) => expectDocument('booths', boothId, expected),
    expectPrinter: (expected: object) => expectDocument('printerStatuses', boothId, expected),
    runCommand: async (type: CommandType, expected: object = { status: 'done' }) =>
      expectDocument('commands', await owner.sendCommand(boothId, type), expected),
  };
}

async function uploadImage(owner: OperatorClient, purpose: ImagePurpose) {
  const upload = await owner.call('createImageUpload', { purpose, byteCount: JPEG.length });
  await fetch(upload.url, { method: 'PUT', headers: upload.headers, body: JPEG });
  return upload.key;
}

test.each([undefined, 100])('starts and stops with pollIntervalMs %s', async (pollIntervalMs) => {
  const { runCommand, expectBooth } = await createPairedBooth({ pollIntervalMs });
  await runCommand('start');
  await expectBooth({ state: 'running' });
  await runCommand('stop');
  await expectBooth({ state: 'stopped' });
});

test('fails Start with the launch error', async () => {
  const { booth, runCommand } = await createPairedBooth();
  booth.setLaunchError('No camera.');
  await runCommand('start', { status: 'failed', errorText: 'No camera.' });
});

test('comes back running after Restart', async () => {
  const { runCommand, expectBooth } = await createPairedBooth({ rebootDurationMs: 50 });
  await runCommand('restart');
  await expectBooth({ state: 'running', online: true, restartDeadline: null });
});

test('stays offline after Shutdown until it is powered on', async () => {
  const { booth, runCommand, expectBooth } = await createPairedBooth();
  await runCommand('shutdown');
  await expectBooth({ state: 'offline', online: false });
  await booth.powerOn();
  await expectBooth({ state: 'idle', online: true });
});

test('reports a printer change that happened without a network', async () => {
  const { booth, expectPrinter } = await createPairedBooth();
  const levels = { paperPct: 14, ribbonPct: 14, remainingPrints: 56, totalPrints: 344 };
  booth.setNetworkConnected(false);
  booth.setPrinter({ brand: 'DNP', model: 'DS620', error: null, ...levels });
  booth.setNetworkConnected(true);
  await expectPrinter(levels);
});

test("rejects a used code with the protocol's error code", async () => {
  const { code } = await createPairedBooth();
  const result = (await createBooth()).pair(code, 'Mirror 2');
  await expect(result).rejects.toMatchObject({ code: 'pairingCodeUsed' });
});

test('returns to pairing after the booth is deleted', async () => {
  const { owner, booth, boothId } = await createPairedBooth();
  await owner.call('deleteBooth', { boothId });
  booth.setSoftwareRunning(true);
  await expect.poll(() => booth.getSnapshot().boothId, POLL_OPTIONS).toBeNull();
});

test('executes commands after it is paired again', async () => {
  const { owner, booth, boothId, runCommand } = await createPairedBooth();
  const { code } = await owner.call('createPairingCode', { boothId });
  expect(await booth.pair(code, 'Mirror 1')).toBe(boothId);
  await runCommand('start');
});

test('follows its schedule after a reboot with no network', async () => {
  const clock = new FakeClock();
  const paired = await createPairedBooth({ wallClock: clock, monotonicClock: clock });
  const { owner, booth, boothId } = paired;
  await owner.call('saveEvent', {
    name: 'Gala',
    customerName: 'Acme',
    startsAt: new Date(Date.now() + HOUR_MS).toISOString(),
    endsAt: new Date(Date.now() + 3 * HOUR_MS).toISOString(),
    timeZone: 'UTC',
    boothIds: [boothId],
    albumEnabled: false,
  });
  await paired.updateBooth({ lockEnforced: true });
  await paired.runCommand('lockRefresh');
  booth.setNetworkConnected(false);
  await booth.powerOff();
  await booth.powerOn();
  for (const expected of ['locked', 'idle', 'locked']) {
    await expect.poll(() => booth.getSnapshot().state, POLL_OPTIONS).toBe(expected);
    clock.advance(2 * HOUR_MS);
  }
});

test('reports a timed unlock, and locks again on Stop', async () => {
  const { owner, boothId, updateBooth, runCommand, expectBooth } = await createPairedBooth();
  await updateBooth({ lockEnforced: true });
  await runCommand('lockRefresh');
  await owner.sendCommand(boothId, 'start', { unlockMinutes: 15 });
  const unlockedUntil = expect.toSatisfy((time) => time?.toMillis() > Date.now() + 14 * MINUTE_MS);
  await expectBooth({ state: 'running', unlockedUntil });
  await runCommand('stop');
  await expectBooth({ state: 'locked', unlockedUntil: null });
});

test('serves the lock image with no network', async () => {
  const { owner, booth, updateBooth, runCommand } = await createPairedBooth({
    displayPageDirectory: await createTemporaryDirectory(),
  });
  const lockImageKey = await uploadImage(owner, 'lock');
  await updateBooth({ lockEnforced: true, lockImageKey });
  await runCommand('lockRefresh');
  booth.setNetworkConnected(false);
  await booth.powerOff();
  await booth.powerOn();
  const response = await fetch(
    `${booth.getDisplayUrl()}api/images/${encodeURIComponent(lockImageKey)}`,
  );
  expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG);
});

test("shuts down on the server's PIN, and reports it", async () => {
  const { owner, booth, boothId, runCommand, expectBooth } = await createPairedBooth({
    displayPageDirectory: await createTemporaryDirectory(),
  });
  await owner.call('setBoothPin', { boothId, kind: 'shutdown', pin: '4821' });
  await runCommand('lockRefresh');
  const response = await postSetupForm(`${booth.getDisplayUrl()}api/pin`, { pin: '4821' });
  expect(response).toEqual({ outcome: 'shuttingDown' });
  await expectBooth({ state: 'offline', online: false });
  const reports = host.firestore
    .collection(getCollectionPath(owner.orgId, 'commands'))
    .where('type', '==', 'pinShutdown');
  await expect.poll(async () => (await reports.get()).size, POLL_OPTIONS).toBe(1);
});

test.each([undefined, 100])(
  'reports a message delivered with pollIntervalMs %s',
  async (pollIntervalMs) => {
    const { owner, boothId, expectDocument } = await createPairedBooth({ pollIntervalMs });
    const imageKey = await uploadImage(owner, 'message');
    const messageId = await owner.sendMessage(boothId, { text: 'Hello', imageKey });
    await expectDocument('messages', messageId, { status: 'delivered' });
  },
);
