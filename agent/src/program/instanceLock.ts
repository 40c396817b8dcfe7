import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { realpath } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';

import { getErrorCode } from '../errors';

export type InstanceLock =
  | { isAcquired: true; publishSetupUrl(url: string): void }
  | { isAcquired: false; setupUrl: string };

/**
 * Allows one agent per state directory. The lock is a named pipe or an abstract socket, which the
 * system frees when its process ends, so it is never stale. Its holder answers with its setup URL.
 */
export async function acquireInstanceLock(stateDirectory: string): Promise<InstanceLock> {
  const hash = createHash('sha256').update(await realpath(stateDirectory));
  const name = `boothline-${hash.digest('hex')}`;
  const address = process.platform === 'win32' ? `\\\\.\\pipe\\${name}` : `\0${name}`;

  let publishSetupUrl: (url: string) => void = () => undefined;
  const setupUrl = new Promise<string>((resolve) => (publishSetupUrl = resolve));
  const server = createServer((socket) => {
    socket.on('error', () => socket.destroy());
    void setupUrl.then((url) => socket.end(url));
  });

  try {
    await once(server.listen(address), 'listening');
    return { isAcquired: true, publishSetupUrl };
  } catch (error) {
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    return { isAcquired: false, setupUrl: await text(connect(address)) };
  }
}
