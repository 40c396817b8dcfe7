import { spawnSync } from 'node:child_process';
import net from 'node:net';

import which from 'which';

const MIN_NODE_VERSION = '20.19';

/** Returns one line that names the first missing prerequisite, or null if all are present. */
export function findMissingPrerequisite(
  nodeVersion: string = process.versions.node,
  environment: NodeJS.ProcessEnv = process.env,
): string | null {
  if (nodeVersion.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    return `Node ${MIN_NODE_VERSION} or later is required, found ${nodeVersion}.`;
  }
  // macOS has a `java` stub on PATH even without a runtime, so the command has to run.
  if (spawnSync('java', ['-version'], { env: environment }).status !== 0) {
    return 'Java was not found. The Firestore emulator needs a Java runtime on PATH.';
  }
  if (which.sync('firebase', { path: environment.PATH, nothrow: true }) === null) {
    return 'The Firebase CLI was not found. Install it with: npm install -g firebase-tools@14';
  }
  return null;
}

function canListen(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

/** Returns one line that names the first busy port and its service, or null if all are free. */
export async function findBusyPort(
  host: string,
  portsByService: Record<string, number>,
): Promise<string | null> {
  for (const [service, port] of Object.entries(portsByService)) {
    if (!(await canListen(host, port))) {
      return `Port ${port} is in use, and ${service} needs it. Stop the program that holds it.`;
    }
  }
  return null;
}
