import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { SECOND_MS } from '@boothline/domain';
import pLimit from 'p-limit';

import { ChangeEmitter } from '../changeEmitter';
import { OperatorError } from '../errors';
import type { Logger } from '../logger';
import { sleep } from '../time/sleep';
import type { BoothSoftware, SoftwareExit } from './boothSoftware';
import { launchProcess } from './launchProcess';
import type { ProcessTable } from './processTable';

const EXIT_POLL_INTERVAL_MS = 25;
/** A scan can miss a child shortly before Node reports its exit code. */
const EXIT_CODE_TIMEOUT_MS = SECOND_MS;
const DEFAULT_STARTUP_PERIOD_MS = 1.5 * SECOND_MS;
const DEFAULT_EXIT_TIMEOUT_MS = 10 * SECOND_MS;

interface ProcessBoothSoftwareOptions {
  processTable: ProcessTable;
  logger: Logger;
  getExecutablePath(): string | null;
  /** A launch succeeds if the software still runs after this long. */
  startupPeriodMs?: number;
  /** How long the software may take to close before it is forced to. */
  exitTimeoutMs?: number;
}

/** One uninterrupted period in which the software has processes. */
interface SoftwareRun {
  executablePath: string | null;
  /** Null unless this agent launched the software and that process outlasted the startup. */
  child: ChildProcess | null;
  isExitRequested: boolean;
}

function hasExited({ exitCode, signalCode }: ChildProcess): boolean {
  return exitCode !== null || signalCode !== null;
}

/** Booth software that runs as a process on this PC, whoever launched it. */
export class ProcessBoothSoftware extends ChangeEmitter implements BoothSoftware {
  /** Serializes scans with `start` and `stop`, so that no scan publishes a half-done change. */
  private readonly enqueue = pLimit(1);
  private processIds: number[] = [];
  private run: SoftwareRun | null = null;
  private lastExit: SoftwareExit = 'unknown';

  constructor(private readonly options: ProcessBoothSoftwareOptions) {
    super();
  }

  isRunning(): boolean {
    return this.processIds.length > 0;
  }

  getLastExit(): SoftwareExit {
    return this.lastExit;
  }

  /** Scans once. A failure keeps the last known state. */
  refresh(): Promise<void> {
    return this.enqueue(() => this.scanProcesses()).catch((error: unknown) =>
      this.options.logger.error('Scanning for the booth software failed', error),
    );
  }

  /** Follows launches and exits that the agent did not cause, until `signal` aborts. */
  async watchProcesses(signal?: AbortSignal): Promise<void> {
    while (!signal?.aborted) {
      await sleep(this.options.processTable.scanIntervalMs, signal);
      await this.refresh();
    }
  }

  start(): Promise<void> {
    return this.enqueue(async () => {
      const { getExecutablePath, startupPeriodMs = DEFAULT_STARTUP_PERIOD_MS } = this.options;
      const executablePath = getExecutablePath();
      if (!executablePath) {
        throw new OperatorError("No booth software is chosen on the booth PC's setup page.");
      }
      await this.scanProcesses();
      if (this.run) {
        this.run.isExitRequested = false;
        return;
      }

      const child = await launchProcess(executablePath);
      const exit = once(child, 'exit');
      void exit.then(() => this.refresh());
      await Promise.race([exit, sleep(startupPeriodMs)]);
      // A launcher that has already exited says nothing about the process that it started.
      await this.scanProcesses(hasExited(child) ? null : child);
      if (this.isRunning()) return;

      const fileName = path.basename(executablePath);
      const reason = child.signalCode ?? `exit code ${child.exitCode}`;
      throw new OperatorError(
        `${fileName} closed right after it opened (${reason}). Try opening it at the booth.`,
      );
    });
  }

  stop(): Promise<void> {
    return this.enqueue(async () => {
      const { processTable } = this.options;
      await this.scanProcesses();
      if (this.run) this.run.isExitRequested = true;
      const remainingIds = await this.endProcesses(this.processIds, processTable.requestExit);
      const forcedIds = new Set([...remainingIds, ...(await this.findProcesses())]);
      await this.endProcesses([...forcedIds], processTable.forceExit);
      await this.scanProcesses();
      if (this.isRunning()) {
        throw new OperatorError(
          'The booth software would not close. It may be running as administrator. Try Restart.',
        );
      }
    });
  }

  /** Applies `endProcess` to each process. Returns those still alive after the exit timeout. */
  private async endProcesses(
    processIds: number[],
    endProcess: (processId: number) => Promise<void>,
  ): Promise<number[]> {
    const { processTable, exitTimeoutMs = DEFAULT_EXIT_TIMEOUT_MS } = this.options;
    // A call fails if the process has just exited or has no window to close. The wait decides.
    await Promise.allSettled(processIds.map(endProcess));
    const deadline = performance.now() + exitTimeoutMs;
    let aliveIds = processIds;
    while (aliveIds.length > 0 && performance.now() < deadline) {
      await sleep(EXIT_POLL_INTERVAL_MS);
      aliveIds = aliveIds.filter(processTable.isAlive);
    }
    return aliveIds;
  }

  private async findProcesses(): Promise<number[]> {
    const executablePath = this.options.getExecutablePath();
    if (!executablePath) return [];
    const processIds = await this.options.processTable.findProcesses(executablePath);
    // The agent and its supervisor are descendants of a booth script that launches them.
    return processIds.filter((id) => id !== process.pid && id !== process.ppid);
  }

  private async classifyExit(run: SoftwareRun): Promise<SoftwareExit> {
    const { executablePath, child, isExitRequested } = run;
    if (isExitRequested || executablePath !== this.options.getExecutablePath()) return 'requested';
    if (!child) return 'unknown';
    if (!hasExited(child)) await Promise.race([once(child, 'exit'), sleep(EXIT_CODE_TIMEOUT_MS)]);
    if (!hasExited(child)) return 'unknown';
    return child.exitCode === 0 ? 'clean' : 'crash';
  }

  /** `child` is the process that was just launched, if any. */
  private async scanProcesses(child: ChildProcess | null = null): Promise<void> {
    const wasRunning = this.isRunning();
    const executablePath = this.options.getExecutablePath();
    const processIds = await this.findProcesses();
    if (processIds.length > 0) {
      this.run ??= { executablePath, child, isExitRequested: false };
    } else if (this.run) {
      this.lastExit = await this.classifyExit(this.run);
      this.run = null;
    }
    this.processIds = processIds;
    if (this.isRunning() !== wasRunning) this.emitChange();
  }
}
