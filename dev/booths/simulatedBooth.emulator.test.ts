import {
  getCollectionPath,
  type CommandType,
  type OrganizationCollection,
} from '@boothline/domain';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createTemporaryDirectory } from '../../agent/src/testing/temporaryFiles';
import { startTestHost, type TestHost } from '../testing/testHost';
import { createSimulatedBooth, type SimulatedBoothOptions } from './simulatedBooth';

const POLL_OPTIONS = { timeout: 15_000 };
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
    expectBooth: (expected: object) => expectDocument('booths', boothId, expected),
    expectPrinter: (expected: object) => expectDocument('printerStatuses', boothId, expected),
    runCommand: async (type: CommandType, expected: object = { status: 'done' }) =>
      expectDocument('commands', await owner.sendCommand(boothId, type), expected),
  };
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
