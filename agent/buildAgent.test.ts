import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { silentLogger } from '../dev/booths/silentLogger';
import { formatStatusFile } from '../dev/booths/statusFile';
import { buildAgent } from './buildAgent';
import { CONFIG_STORE, ConfigCache } from './src/config/configCache';
import { PAIRING_STORE } from './src/pairingStore';
import { createFileStorage } from './src/storage/storage';
import { openStore } from './src/storage/store';
import { FakeServer } from './src/testing/fakeServer';
import { createTemporaryDirectory } from './src/testing/temporaryFiles';

const SERVER_URL = 'https://example.com/handleAgentRequest';
let outputDirectory: string;

const getAgentPath = () => path.join(outputDirectory, 'boothline-agent.js');

/** With an empty PATH and a home of its own, the agent can reach no system program or setting. */
async function startAgent(homeDirectory: string, port = '0', extraArgs = ['--no-browser']) {
  const args = [getAgentPath(), '--port', port, '--no-discovery', ...extraArgs];
  const supervisor = spawn(process.execPath, args, {
    env: { HOME: homeDirectory, PATH: homeDirectory },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(supervisor, 'close');
  onTestFinished(async () => {
    supervisor.kill();
    await closed;
  });
  const lines = createInterface(supervisor.stdout)[Symbol.asyncIterator]();
  async function readSetupUrl() {
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      if (line.value.startsWith('Setup page: ')) return line.value.slice('Setup page: '.length);
    }
    throw new Error('The agent exited without printing its setup URL');
  }
  return { supervisor, closed, readSetupUrl, setupUrl: await readSetupUrl() };
}

/** Saves a pairing with a loopback server that answers 503, and a config without PINs or events. */
async function savePairedState(stateDirectory: string, lockEnforced: boolean) {
  const server = createServer((_request, response) => response.writeHead(503).end());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const dependencies = { storage: await createFileStorage(stateDirectory), logger: silentLogger };
  const pairingStore = await openStore(PAIRING_STORE, dependencies);
  await pairingStore.update({
    pairing: { serverUrl, boothId: 'booth1', agentToken: 'token', name: 'Mirror 1' },
  });
  const config = new ConfigCache(await openStore(CONFIG_STORE, dependencies));
  await config.save({
    ...new FakeServer().config,
    lockEnforced,
    serverTime: new Date().toISOString(),
  });
}

describe.runIf(process.platform === 'linux')('the built agent, outside the checkout', () => {
  beforeAll(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'boothline build '));
    await buildAgent(outputDirectory, SERVER_URL);
    return () => rm(outputDirectory, { recursive: true });
  }, 60_000);

  test("serves the setup page and the build's server address", async () => {
    const { setupUrl } = await startAgent(await createTemporaryDirectory());
    expect(await (await fetch(setupUrl)).text()).toContain('Pair booth');
    expect(await (await fetch(`${setupUrl}api/status`)).json()).toMatchObject({
      connection: 'neverPaired',
      defaultServerUrl: SERVER_URL,
    });
  });

  test.each([
    [['--no-browser'], /browserMissing|unsupportedDesktop/],
    [['--no-browser', '--no-display'], /closed/],
  ])('with the arguments %j reports the display as %s', async (extraArgs, expected) => {
    const { setupUrl } = await startAgent(await createTemporaryDirectory(), '0', extraArgs);
    const readStatus = async () => (await fetch(`${setupUrl}api/status`)).json();
    await expect.poll(async () => (await readStatus()).displayStatus).toMatch(expected);
  });

  test.each([
    ['opens the setup page in a browser when it starts unrestricted', false],
    ['opens no browser when it starts restricted', true],
  ])('%s', async (_title, lockEnforced) => {
    const homeDirectory = await createTemporaryDirectory();
    const stateDirectory = path.join(homeDirectory, '.local/state/boothline');
    await savePairedState(stateDirectory, lockEnforced);
    const { setupUrl } = await startAgent(homeDirectory, '0', []);
    // PATH has no xdg-open, so a launch is logged as failed before the first request is answered.
    await fetch(setupUrl);
    const log = await readFile(path.join(stateDirectory, 'agent.log'), {
      encoding: 'utf8',
      flag: 'a+',
    });
    expect(log.includes('xdg-open could not be started')).toBe(!lockEnforced);
  });

  test("exits with the first instance's setup page when started twice", async () => {
    const homeDirectory = await createTemporaryDirectory();
    const first = await startAgent(homeDirectory);
    const second = await startAgent(homeDirectory);
    expect(second.setupUrl).toBe(first.setupUrl);
    expect(await second.closed).toEqual([0, null]);
  });

  test('uses a free port when its own is taken', async () => {
    const first = await startAgent(await createTemporaryDirectory());
    const second = await startAgent(await createTemporaryDirectory(), new URL(first.setupUrl).port);
    expect(second.setupUrl).not.toBe(first.setupUrl);
  });

  test('counts a trigger, and keeps the count and its address across a restart', async () => {
    const homeDirectory = await createTemporaryDirectory();
    const readStatus = async (setupUrl: string) => (await fetch(`${setupUrl}api/status`)).json();
    const first = await startAgent(homeDirectory);
    const { triggerUrl } = (await readStatus(first.setupUrl)).localApi;
    await fetch(`${triggerUrl}?event_type=printing&param1=a.jpg&param2=3`);
    const countPath = path.join(homeDirectory, '.local/state/boothline/prints.json');
    await expect.poll(() => readFile(countPath, 'utf8')).toContain('3');
    first.supervisor.kill();
    await first.closed;

    const second = await startAgent(homeDirectory, new URL(first.setupUrl).port);
    expect(await readStatus(second.setupUrl)).toMatchObject({
      printer: { report: { totalPrints: 3 } },
      localApi: { triggerUrl, isPortTemporary: false },
    });
  });

  test('prints the report of a status file', async () => {
    const filePath = path.join(await createTemporaryDirectory(), 'printer_status.txt');
    await writeFile(filePath, formatStatusFile({}));
    const args = [getAgentPath(), 'printer', '--status-file', filePath];
    expect(JSON.parse(String(execFileSync(process.execPath, args)))).toMatchObject({
      paperPct: 50,
    });
  });

  test("keeps the worker's source in Latin-1, which V8 stores at one byte a character", async () => {
    const source = await readFile(path.join(outputDirectory, 'worker.js'), 'utf8');
    expect(source.split('\n').filter((line) => /[\u0100-\uffff]/.test(line))).toEqual([]);
  });

  test('restarts after a crash', async () => {
    const { supervisor, readSetupUrl } = await startAgent(await createTemporaryDirectory());
    const childrenPath = `/proc/${supervisor.pid}/task/${supervisor.pid}/children`;
    process.kill(parseInt(await readFile(childrenPath, 'utf8')), 'SIGKILL');
    expect((await fetch(await readSetupUrl())).status).toBe(200);
  });

  test('ends when its supervisor is killed', async () => {
    const { supervisor, closed, setupUrl } = await startAgent(await createTemporaryDirectory());
    supervisor.kill('SIGKILL');
    await closed;
    await expect(fetch(setupUrl)).rejects.toThrow();
  });
});
