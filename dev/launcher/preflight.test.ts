import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import { describe, expect, it, onTestFinished } from 'vitest';

import { findBusyPort, findMissingPrerequisite } from './preflight';

/** Returns an environment whose PATH holds only the given programs. */
function createEnvironment(exitCodesByProgram: Record<string, number>) {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'boothline-path-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [program, exitCode] of Object.entries(exitCodesByProgram)) {
    writeFileSync(path.join(directory, program), `#!/bin/sh\nexit ${exitCode}\n`, { mode: 0o755 });
  }
  return { PATH: directory };
}

describe('findMissingPrerequisite', () => {
  it.each(['20.19.0', '20.100.0', '22.0.0'])('accepts Node %s with both programs', (version) => {
    expect(
      findMissingPrerequisite(version, createEnvironment({ java: 0, firebase: 0 })),
    ).toBeNull();
  });

  it.each(['18.20.8', '20.9.0', '20.18.3'])('refuses Node %s', (version) => {
    expect(findMissingPrerequisite(version)).toBe(
      `Node 20.19 or later is required, found ${version}.`,
    );
  });

  it('names Java when it is not on PATH', () => {
    expect(findMissingPrerequisite('22.0.0', createEnvironment({ firebase: 0 }))).toMatch(/^Java/);
  });

  it('names Java when its command fails', () => {
    const environment = createEnvironment({ java: 1, firebase: 0 });
    expect(findMissingPrerequisite('22.0.0', environment)).toMatch(/^Java/);
  });

  it('names the Firebase CLI when it is not on PATH', () => {
    expect(findMissingPrerequisite('22.0.0', createEnvironment({ java: 0 }))).toMatch(
      /^The Firebase CLI/,
    );
  });
});

describe('findBusyPort', () => {
  it('accepts a free port', async () => {
    const port = await getPort({ host: '127.0.0.1' });
    expect(await findBusyPort('127.0.0.1', { Expo: port })).toBeNull();
  });

  it('names a busy port and the service that needs it', async () => {
    const server = net.createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const { port } = server.address() as net.AddressInfo;

    expect(await findBusyPort('127.0.0.1', { Expo: port })).toContain(
      `Port ${port} is in use, and Expo needs it.`,
    );
  });
});
