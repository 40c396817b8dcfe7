import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

import { MINUTE_MS } from '@boothline/domain';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import type { ProgramCall } from './platform';
import { PROGRAM_TIMEOUT_MS } from './runProgram';

export const IDLE_TIMEOUT_MS = MINUTE_MS;
export const RESPAWN_DELAY_MS = MINUTE_MS;

interface RunningProcess {
  child: ChildProcess;
  lines: AsyncIterator<string>;
}

/**
 * Keeps one process of a program that is slow to start, and that answers each line of its input
 * with one line. The process ends when idle, and with the agent, because its input pipe closes.
 */
export class LineProcess {
  private readonly enqueue = pLimit(1);
  private running: RunningProcess | null = null;
  private idleTimer: NodeJS.Timeout | undefined;
  private respawnAt = 0;

  constructor(private readonly call: ProgramCall) {}

  requestLine(): Promise<string> {
    return this.enqueue(async () => {
      clearTimeout(this.idleTimer);
      const { child, lines } = (this.running ??= this.spawnProcess());
      try {
        child.stdin?.write('\n');
        const line = await pTimeout(lines.next(), { milliseconds: PROGRAM_TIMEOUT_MS });
        if (line.done) throw new Error(`${this.call.file} ended without a response`);
        this.idleTimer = setTimeout(() => this.stop(), IDLE_TIMEOUT_MS);
        return line.value;
      } catch (error) {
        this.stop();
        this.respawnAt = performance.now() + RESPAWN_DELAY_MS;
        throw error;
      }
    });
  }

  stop(): void {
    clearTimeout(this.idleTimer);
    this.running?.child.kill();
    this.running = null;
  }

  private spawnProcess(): RunningProcess {
    const { file, args } = this.call;
    if (performance.now() < this.respawnAt) {
      throw new Error(`${file} failed less than ${RESPAWN_DELAY_MS} ms ago`);
    }
    const child = spawn(file, args, { stdio: ['pipe', 'pipe', 'ignore'], windowsHide: true });
    const reader = createInterface(child.stdout);
    for (const emitter of [child, child.stdin]) emitter.on('error', () => reader.close());
    return { child, lines: reader[Symbol.asyncIterator]() };
  }
}
