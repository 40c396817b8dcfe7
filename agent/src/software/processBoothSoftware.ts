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
/** A scan can miss a process shortly before its exit code arrives. */
const EXIT_CODE_TIMEOUT_MS = 3 * SECOND_MS;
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
  /** Resolves when the main process exits, or at once if its exit code cannot be known. */
  exit: Promise<SoftwareExit>;
  isExitRequested: boolean;
}

/** `exitCode` is null after a signal. */
function classifyExitCode(exitCode: number | null): SoftwareExit {
  return exitCode === 0 ? 'clean' : 'crash';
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
      const exit = once(child, 'exit').then(() => classifyExitCode(child.exitCode));
      const earlyExit = await Promise.race([exit, sleep(startupPeriodMs)]);
      // A launcher that has already exited says nothing about the process that it started.
      await this.scanProcesses(earlyExit ? undefined : exit);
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

  private async waitForExit(processIds: number[]): Promise<SoftwareExit> {
    const { processTable, logger } = this.options;
    if (!processTable.waitForExitCode) return 'unknown';
    try {
      return classifyExitCode(await processTable.waitForExitCode(processIds));
    } catch (error) {
      logger.error(`Reading the exit code of process ${processIds.join()} failed`, error);
      return 'unknown';
    }
  }

  /** Scans as soon as the main process exits, and follows a successor that it leaves running. */
  private async followRun(run: SoftwareRun): Promise<void> {
    const exit = await run.exit;
    if (exit === 'unknown') return;
    await this.refresh();
    if (exit !== 'clean' || this.run !== run) return;
    // A process that remains after the timeout is a successor, not a helper that is closing.
    await sleep(this.options.exitTimeoutMs ?? DEFAULT_EXIT_TIMEOUT_MS);
    await this.refresh();
    if (this.run !== run) return;
    run.exit = this.waitForExit(this.processIds);
    return this.followRun(run);
  }

  private async classifyExit(run: SoftwareRun): Promise<SoftwareExit> {
    const { executablePath, exit, isExitRequested } = run;
    if (isExitRequested || executablePath !== this.options.getExecutablePath()) return 'requested';
    return (await Promise.race([exit, sleep(EXIT_CODE_TIMEOUT_MS)])) ?? 'unknown';
  }

  /** `childExit` is the exit of the process that was just launched, if any. */
  private async scanProcesses(childExit?: Promise<SoftwareExit>): Promise<void> {
    const wasRunning = this.isRunning();
    const executablePath = this.options.getExecutablePath();
    const processIds = await this.findProcesses();
    if (processIds.length > 0 && !this.run) {
      const exit = childExit ?? this.waitForExit(processIds);
      this.run = { executablePath, exit, isExitRequested: false };
      void this.followRun(this.run);
    } else if (processIds.length === 0 && this.run) {
      this.lastExit = await this.classifyExit(this.run);
      this.run = null;
    }
    this.processIds = processIds;
    if (this.isRunning() !== wasRunning) this.emitChange();
  }
}
