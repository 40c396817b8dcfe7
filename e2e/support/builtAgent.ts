import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { buildAgent } from '../../agent/buildAgent';

/**
 * Builds the agent into a temporary directory outside the checkout and runs it with Node alone.
 * It has the real power control, so a test must never send it Restart or Shutdown.
 */
export async function startBuiltAgent(serverUrl: string, extraArguments: string[] = []) {
  const directory = await mkdtemp(path.join(tmpdir(), 'boothline-agent-'));
  await buildAgent(path.join(directory, 'agent'), serverUrl);
  const agent = spawn(
    process.execPath,
    [
      'agent/boothline-agent.js',
      '--state-directory',
      'state',
      '--port',
      '0',
      '--no-browser',
      '--no-discovery',
      '--no-display',
      ...extraArguments,
    ],
    {
      cwd: directory,
      // An empty PATH keeps the agent away from the machine's own programs.
      env: { PATH: '', HOME: directory },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );

  async function stop() {
    agent.kill();
    await once(agent, 'exit');
    await rm(directory, { recursive: true, force: true });
  }

  for await (const line of createInterface(agent.stdout)) {
    const setupUrl = line.match(/^Setup page: (\S+)/)?.[1];
    if (setupUrl) return { directory, setupUrl, stop };
  }
  throw new Error('The agent exited without printing the URL of its setup page');
}
