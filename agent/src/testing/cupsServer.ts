import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished } from 'vitest';

/** Relays each job to CUPS as status lines, which is how Gutenprint's backend reports levels. */
const BACKEND_SCRIPT = '#!/bin/sh\ncat "$6" >&2\n';

const getServerConfiguration = (directory: string) => `
Listen ${directory}/cups.sock
Browsing No
DefaultShared No
<Policy default>
  <Limit All>
    Order deny,allow
  </Limit>
</Policy>
`;

const getFilesConfiguration = (directory: string) =>
  [
    ...['ServerRoot', 'ServerBin', 'StateDir', 'CacheDir'].map((name) => `${name} ${directory}`),
    ...['RequestRoot', 'TempDir'].map((name) => `${name} ${directory}/${name}`),
    ...['AccessLog', 'ErrorLog', 'PageLog', 'Printcap'].map(
      (name) => `${name} ${directory}/${name}`,
    ),
    '',
  ].join('\n');

const getPrinterConfiguration = (name: string) => `
<Printer ${name}>
DeviceURI relay:/
State Idle
Accepting Yes
</Printer>
`;

/** Runs a private `cupsd` on a socket of its own, with a printer for each name in `models`. */
export async function startCupsServer(models: Record<string, string>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'boothline-cups-'));
  const getPath = (name: string) => path.join(directory, name);
  const socketPath = getPath('cups.sock');
  // Under root, CUPS runs a backend as another user.
  await chmod(directory, 0o755);
  for (const name of ['backend', 'ppd', 'RequestRoot', 'TempDir']) await mkdir(getPath(name));
  await symlink('/usr/lib/cups/daemon', getPath('daemon'));
  await writeFile(getPath('backend/relay'), BACKEND_SCRIPT, { mode: 0o755 });
  await writeFile(getPath('cupsd.conf'), getServerConfiguration(directory));
  await writeFile(getPath('cups-files.conf'), getFilesConfiguration(directory));
  await writeFile(
    getPath('printers.conf'),
    Object.keys(models).map(getPrinterConfiguration).join(''),
  );
  for (const [name, model] of Object.entries(models)) {
    await writeFile(getPath(`ppd/${name}.ppd`), `*PPD-Adobe: "4.3"\n*NickName: "${model}"\n`);
  }

  const args = ['-f', '-c', getPath('cupsd.conf'), '-s', getPath('cups-files.conf')];
  // Keeps the server off the system's D-Bus.
  const env = { DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${getPath('no-bus')}` };
  const server = spawn('/usr/sbin/cupsd', args, { env, stdio: 'inherit' });
  const exit = once(server, 'exit');
  async function stop() {
    server.kill();
    await exit;
  }
  onTestFinished(() => stop().finally(() => rm(directory, { recursive: true })));
  await expect.poll(() => existsSync(socketPath), { timeout: 10_000 }).toBe(true);

  const runClient = (file: string, clientArgs: string[]) =>
    promisify(execFile)(file, ['-h', socketPath, ...clientArgs]);
  async function printStatus(name: string, lines: string[]) {
    await writeFile(getPath('job'), `${lines.join('\n')}\n`);
    await runClient('/usr/bin/lp', ['-d', name, '-o', 'raw', getPath('job')]);
  }
  const pauseQueue = (name: string) => runClient('/usr/sbin/cupsdisable', [name]);
  return { socketPath, printStatus, pauseQueue, stop };
}
