import { expect, onTestFinished, test, vi } from 'vitest';

import { silentLogger } from '../../../dev/booths/silentLogger';
import { openStore } from '../storage/store';
import { createXdgAutostart } from '../system/linux/xdgAutostart';
import { postSetupForm } from '../testing/postSetupForm';
import { createScript, createTemporaryDirectory } from '../testing/temporaryFiles';
import { createTestBooth, PAIRING_INPUT } from '../testing/testBooth';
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
    autostartCommandLine: ['node'],
    defaultServerUrl: '',
    logger: silentLogger,
  });
  const { url, server } = await startLocalServer(api, 0);
  onTestFinished(() => server.close().closeAllConnections());
  const softwarePath = await createScript('');
  const postForm = (route: string, fields = {}) =>
    postSetupForm(url + route, { ...PAIRING_INPUT, softwarePath: `"${softwarePath}"`, ...fields });
  return { ...booth, softwarePath, postForm };
}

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
