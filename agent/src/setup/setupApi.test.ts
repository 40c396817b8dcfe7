import { expect, onTestFinished, test, vi } from 'vitest';

import { silentLogger } from '../../../dev/booths/silentLogger';
import { BoothActivity } from '../activity/boothActivity';
import { openPrinterMonitor } from '../printer/openPrinterMonitor';
import { openStore } from '../storage/store';
import { createXdgAutostart } from '../system/linux/xdgAutostart';
import { PIN_CONFIG, STAFF_PIN, WRONG_PIN } from '../testing/configuredBooth';
import { FakeScanner } from '../testing/fakeScanner';
import { postSetupForm } from '../testing/postSetupForm';
import { createScript, createTemporaryDirectory } from '../testing/temporaryFiles';
import { createTestBooth, PAIRING_INPUT } from '../testing/testBooth';
import { createTestSignal } from '../testing/testSignal';
import { startLocalServer } from './localServer';
import { SETTINGS_STORE } from './settingsStore';
import { createSetupApi } from './setupApi';

async function startSetupApi() {
  const booth = await createTestBooth();
  vi.useRealTimers();
  const api = createSetupApi({
    agent: booth.agent,
    settings: await openStore(SETTINGS_STORE, booth),
    software: { refresh: async () => {} },
    platform: {
      autostart: createXdgAutostart(await createTemporaryDirectory()),
      hasAutomaticLogon: async () => false,
    },
    keepAwake: { isActive: () => true },
    printerMonitor: await openPrinterMonitor(
      { spooler: new FakeScanner({ model: 'DS-RX1' }, { model: 'Selphy' }) },
      { ...booth, activity: new BoothActivity(), signal: createTestSignal() },
    ),
    getLocalApiStatus: () => null,
    getDisplayStatus: () => 'browserMissing',
    autostartCommandLine: ['node'],
    defaultServerUrl: '',
    logger: silentLogger,
  });
  const { url, server } = await startLocalServer(api, 0);
  onTestFinished(() => server.close().closeAllConnections());
  const softwarePath = await createScript('');
  const postForm = (route: string, fields = {}) =>
    postSetupForm(url + route, { ...PAIRING_INPUT, softwarePath: `"${softwarePath}"`, ...fields });
  return { ...booth, softwarePath, postForm, url };
}

async function startRestrictedSetupApi() {
  const api = await startSetupApi();
  Object.assign(api.server.config, PIN_CONFIG);
  await api.postForm('pair');
  await vi.waitUntil(() => api.agent.setupAccess.getRestriction());
  return api;
}

test('reveals no status while it is restricted', async () => {
  const response = await fetch(`${(await startRestrictedSetupApi()).url}status`);
  expect(response.status).toBe(403);
  expect(await response.json()).toEqual({ restriction: 'staffPin', errors: expect.any(Object) });
});

test.each(['pair', 'settings', 'printer', 'roll', 'guestbook', 'location'])(
  'refuses the %s form while it is restricted',
  async (route) => {
    const { postForm } = await startRestrictedSetupApi();
    expect(await postForm(route)).toMatchObject({ restriction: 'staffPin' });
  },
);

test.each([WRONG_PIN, '12ab'])('refuses the PIN %s at its field', async (pin) => {
  const { postForm } = await startRestrictedSetupApi();
  expect(await postForm('unlock', { pin })).toEqual({
    errors: { pin: expect.stringContaining('staff PIN') },
  });
});

test('serves its status after the staff PIN', async () => {
  const { postForm, url } = await startRestrictedSetupApi();
  await postForm('unlock', { pin: STAFF_PIN });
  const response = await fetch(`${url}status`);
  expect(await response.json()).toMatchObject({ displayStatus: 'browserMissing' });
});

test('pairs and saves the software path, without revealing the token', async () => {
  const { postForm, softwarePath } = await startSetupApi();
  const status = await postForm('pair');
  expect(status).toMatchObject({ pairing: { name: 'Mirror 1' }, softwarePath });
  expect(JSON.stringify(status)).not.toContain('secretToken');
});

test('names every invalid field and leaves the code unused', async () => {
  const { postForm, server } = await startSetupApi();
  const fields = {
    serverUrl: 'http://example.com',
    code: 'O0',
    name: ' ',
    softwarePath: '/no/file',
  };
  expect((await postForm('pair', fields)).errors).toEqual({
    serverUrl: expect.stringContaining('Use an https:// address'),
    code: expect.stringContaining('6 characters'),
    name: expect.stringContaining('Enter a name'),
    softwarePath: expect.stringContaining('no file at that path'),
  });
  expect(server.pairRequests).toEqual([]);
});

test.each([
  ['pairingCodeNotFound', 'code', 'not right'],
  ['pairingCodeUsed', 'code', 'already been used'],
  ['pairingCodeExpired', 'code', 'expired'],
  ['unreachable', 'serverUrl', "Can't reach"],
  ['unexpectedResponse', 'serverUrl', 'No Boothline server'],
  ['internal', 'form', 'had a problem'],
] as const)('shows %s beside %s', async (code, fieldName, expectedText) => {
  const { postForm, server } = await startSetupApi();
  server.failures.pair = code;
  expect((await postForm('pair')).errors).toEqual({
    [fieldName]: expect.stringContaining(expectedText),
  });
});

test('turns start at logon on and off', async () => {
  const { postForm } = await startSetupApi();
  for (const isAutostartEnabled of [true, false]) {
    expect(await postForm('settings', { isAutostartEnabled })).toMatchObject({
      isAutostartEnabled,
    });
  }
});

test('reports a setting that cannot be saved', async () => {
  const { postForm, storage } = await startSetupApi();
  storage.isFull = true;
  expect((await postForm('settings', { isAutostartEnabled: false })).errors.form).toContain('disk');
});

test('watches the printer that the operator chose', async () => {
  const { postForm } = await startSetupApi();
  const { printer } = await postForm('printer', { sourceId: 'spooler', printerName: 'Selphy' });
  expect(printer.report.model).toBe('Selphy');
});

test.each([
  ['', 100],
  [' 350 ', 50],
])('loads a roll of 700 with %j prints left', async (remainingPrints, paperPct) => {
  const { postForm } = await startSetupApi();
  const { printer } = await postForm('roll', { capacity: '700', remainingPrints });
  expect(printer.report).toMatchObject({ paperPct, isEstimated: true });
});

test.each([
  ['', '', 'capacity'],
  ['0', '', 'capacity'],
  ['1.400', '', 'capacity'],
  ['400', '401', 'remainingPrints'],
  ['400', 'half', 'remainingPrints'],
])('refuses a roll of %j with %j left', async (capacity, remainingPrints, fieldName) => {
  const { postForm } = await startSetupApi();
  const { errors } = await postForm('roll', { capacity, remainingPrints });
  expect(errors).toEqual({ [fieldName]: expect.stringContaining('Enter') });
});

test('saves pasted coordinates', async () => {
  const { postForm } = await startSetupApi();
  const { location } = await postForm('location', { coordinates: '51.5074, -0.1278' });
  expect(location).toEqual({ origin: 'manual', position: { lat: 51.5074, lng: -0.1278 } });
});

test('explains unclear coordinates beside their field', async () => {
  const { postForm } = await startSetupApi();
  const { errors } = await postForm('location', { coordinates: 'London' });
  expect(errors).toEqual({ coordinates: expect.stringContaining('like 51.5074, -0.1278') });
});
