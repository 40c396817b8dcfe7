import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { getCollectionPath } from '@boothline/domain';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { startTestHost } from '../testing/testHost';
import { createConsoleRoutes } from './consoleRoutes';
import { openSimulatedFleet } from './simulatedFleet';

const POLL_OPTIONS = { timeout: 10_000 };
let host, owner, fleet, stateDirectory, boothId;

function sendRequest(method, route, body, headers = {}) {
  return fetch(`${host.url}/dev/${route}`, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

const patchBooth = (controls, headers) =>
  sendRequest('PATCH', `booths/${boothId}`, controls, headers);

async function readDocument(collection, id) {
  return (
    await host.firestore.doc(`${getCollectionPath(owner.orgId, collection)}/${id}`).get()
  ).data();
}

beforeEach(async () => {
  host = await startTestHost();
  owner = await host.signIn();
  stateDirectory = mkdtempSync(path.join(os.tmpdir(), 'boothline-console-'));
  fleet = await openSimulatedFleet(host.agentUrl, stateDirectory);
  host.app.use('/dev', createConsoleRoutes(fleet));
  const { code } = await owner.call('createPairingCode', {});
  ({ boothId } = await (await sendRequest('POST', 'booths', { code, name: 'Lobby' })).json());
});

afterEach(async () => {
  await fleet.stop();
  await host.stop();
  rmSync(stateDirectory, { recursive: true });
});

it('pairs a booth from a code', async () => {
  expect(await readDocument('booths', boothId)).toMatchObject({ name: 'Lobby', online: true });
});

it('refuses an unknown code and adds no booth', async () => {
  const response = await sendRequest('POST', 'booths', { code: '222222', name: 'Garden' });

  expect(response.status).toBe(400);
  expect(await (await sendRequest('GET', 'booths')).json()).toMatchObject([{ name: 'Lobby' }]);
});

it('reports a changed printer to the server', async () => {
  await patchBooth({ errorCode: 'coverOpen' });
  await patchBooth({ paperPct: 9 });

  await expect
    .poll(() => readDocument('printerStatuses', boothId), POLL_OPTIONS)
    .toMatchObject({
      paperPct: 9,
      remainingPrints: 36,
      error: 'Cover open',
      errorCode: 'coverOpen',
    });
});

it('clears a printer error with its code', async () => {
  await patchBooth({ errorCode: 'coverOpen' });

  const { printer } = await (await patchBooth({ errorCode: null })).json();

  expect(printer.error).toBeNull();
  expect(printer).not.toHaveProperty('errorCode');
});

it('fails Start while the launch is set to fail', async () => {
  await patchBooth({ isLaunchFailing: true });

  const commandId = await owner.sendCommand(boothId, 'start');

  await expect
    .poll(() => readDocument('commands', commandId), POLL_OPTIONS)
    .toMatchObject({ status: 'failed' });
});

it('refuses a paper level above 100', async () => {
  expect((await patchBooth({ paperPct: 101 })).status).toBe(400);
});

it('answers 404 for an unknown booth', async () => {
  expect((await sendRequest('PATCH', 'booths/unknown', {})).status).toBe(404);
});

it('refuses a request from another origin', async () => {
  const response = await patchBooth({ isPoweredOn: false }, { Origin: 'http://other.example' });

  expect(response.status).toBe(403);
  expect(fleet.listBooths()).toMatchObject([{ isPoweredOn: true }]);
});

it('drops a booth that the owner has deleted', async () => {
  await owner.call('deleteBooth', { boothId });
  // A change sends a heartbeat, which the server refuses.
  await patchBooth({ paperPct: 50 });

  await expect.poll(() => fleet.listBooths(), POLL_OPTIONS).toEqual([]);
});

it.each([
  { isSoftwareRunning: true, isLaunchFailing: true, isNetworkConnected: false },
  { isPoweredOn: false },
])('restores a booth with %o after a restart', async (controls) => {
  await patchBooth({ ...controls, paperPct: 40 });
  await fleet.stop();

  fleet = await openSimulatedFleet(host.agentUrl, stateDirectory);

  expect(fleet.listBooths()).toMatchObject([{ boothId, ...controls, printer: { paperPct: 40 } }]);
});

it('runs a guest session only on a booth with power', async () => {
  const runGuestSession = () => sendRequest('POST', `booths/${boothId}/guest-sessions`, {});

  expect(existsSync((await (await runGuestSession()).json()).photoPath)).toBe(true);
  await patchBooth({ isPoweredOn: false });
  expect((await runGuestSession()).status).toBe(404);
});

it('uses one print for a guest session, unless the printer has an error', async () => {
  await sendRequest('POST', `booths/${boothId}/guest-sessions`, {});
  await patchBooth({ errorCode: 'paperJam' });
  await sendRequest('POST', `booths/${boothId}/guest-sessions`, {});

  expect(fleet.listBooths()).toMatchObject([{ printer: { totalPrints: 1, remainingPrints: 399 } }]);
});
