import { isDeepStrictEqual } from 'node:util';

import {
  HEARTBEAT_INTERVAL_MS,
  SECOND_MS,
  type BoothState,
  type HeartbeatRequest,
} from '@boothline/domain';

import { readPrinterReport } from '../printer/readPrinterReport';
import type { ServerClient } from '../server/serverClient';
import { sleep } from '../time/sleep';
import type { SessionContext } from './sessionContext';

/** Each session has its own range of sequence numbers, so no report needs a disk write. */
const SEQUENCES_PER_SESSION = 1_000_000_000;

/**
 * How long a change waits for a command result to carry it. A heartbeat beside the result would
 * contend for the same Booth document and delay the command.
 */
export const CHANGE_DEBOUNCE_MS = 20;
/** A photo that uploads within this time causes no heartbeat. */
export const UPLOAD_REPORT_DELAY_MS = 3 * SECOND_MS;

/** The fields that only a heartbeat carries, unlike `state`. */
type StatusDetails = Pick<
  HeartbeatRequest,
  | 'printer'
  | 'templates'
  | 'screen'
  | 'isDisplayDown'
  | 'unlockedUntil'
  | 'uploads'
  | 'freeDiskBytes'
  | 'hasSoftwareCrashed'
>;

/** Sends a heartbeat at a fixed interval, and whenever its content changes. */
export class StatusReporter {
  private sequence: number;
  private sentState: BoothState | null = null;
  private sentDetails: StatusDetails | null = null;
  /** Aborted to send the next heartbeat without waiting for the interval. */
  private intervalController = new AbortController();
  private isUploadReportScheduled = false;

  constructor(private readonly context: SessionContext) {
    this.sequence = context.sessionNumber * SEQUENCES_PER_SESSION;
  }

  /** Returns the current state with the next sequence number. The caller must send both. */
  createStateReport(): { state: BoothState; sequence: number } {
    this.sentState = this.context.booth.getState();
    return { state: this.sentState, sequence: ++this.sequence };
  }

  /** Makes one attempt to send a heartbeat now. */
  sendHeartbeat(): Promise<void> {
    return this.context.connection.send((client) => this.postHeartbeat(client));
  }

  /** Subscribes to changes, and resolves once the server has accepted the first heartbeat. */
  async start(): Promise<void> {
    const { booth, printerSource, screen, displayMonitor, location, uploadQueue, signal } =
      this.context;
    const unsubscribers = [
      ...[booth, this.context.templates, printerSource, screen, displayMonitor].map((source) =>
        source?.onChange(() => void this.handleChange()),
      ),
      this.context.disk.onChange(() => void this.handleChange()),
      uploadQueue.onChange(() => void this.handleUploadChange()),
      location.onChange(() => this.intervalController.abort()),
    ];
    signal.addEventListener('abort', () => {
      for (const unsubscribe of unsubscribers) unsubscribe?.();
      this.intervalController.abort();
    });
    await this.deliverHeartbeat();
  }

  /** Sends every heartbeat after the first, until the session ends. */
  async repeatHeartbeats(): Promise<void> {
    while (!this.context.signal.aborted) {
      await sleep(HEARTBEAT_INTERVAL_MS, this.intervalController.signal);
      await this.deliverHeartbeat();
    }
  }

  private deliverHeartbeat(): Promise<void> {
    return this.context.connection.sendUntilAccepted((client) => {
      this.intervalController = new AbortController();
      return this.postHeartbeat(client);
    });
  }

  private async handleChange(): Promise<void> {
    await sleep(CHANGE_DEBOUNCE_MS);
    const areDetailsSent = isDeepStrictEqual(await this.readDetails(), this.sentDetails);
    const isStateSent = this.context.booth.getState() === this.sentState;
    if (!areDetailsSent || !isStateSent) this.intervalController.abort();
  }

  private async handleUploadChange(): Promise<void> {
    if (this.isUploadReportScheduled) return;
    const { uploadQueue, signal } = this.context;
    this.isUploadReportScheduled = true;
    await sleep(UPLOAD_REPORT_DELAY_MS, signal);
    this.isUploadReportScheduled = false;
    const isSent = isDeepStrictEqual(uploadQueue.getStatus(), this.sentDetails?.uploads);
    if (!isSent) this.intervalController.abort();
  }

  private async postHeartbeat(client: ServerClient): Promise<void> {
    const { boothId, location, serverClock } = this.context;
    this.sentDetails = await this.readDetails();
    const request = {
      boothId,
      ...this.createStateReport(),
      ...this.sentDetails,
      ...(location.stampPosition() ?? { lat: null, lng: null }),
      ts: new Date(serverClock.now()).toISOString(),
    };
    const { lastSequence = 0 } = await serverClock.synchronize(() => client.sendHeartbeat(request));
    // The server is ahead when a full disk has made this session reuse the previous one's number.
    this.sequence = Math.max(this.sequence, lastSequence);
    // A later report may have overtaken this one, in which case the server ignored its printer.
    if (request.sequence !== this.sequence) this.intervalController.abort();
  }

  private async readDetails(): Promise<StatusDetails> {
    const { screen, displayMonitor, lock, uploadQueue } = this.context;
    const printer = await readPrinterReport(this.context);
    const unlockedUntil = lock.getUnlockedUntil();
    return {
      printer,
      templates: this.context.templates.getReport(),
      screen: screen.getSize(),
      isDisplayDown: displayMonitor?.isDown(),
      unlockedUntil: unlockedUntil === null ? undefined : new Date(unlockedUntil).toISOString(),
      uploads: uploadQueue.getStatus(),
      hasSoftwareCrashed: this.context.booth.hasSoftwareCrashed(),
      freeDiskBytes: this.context.disk.getFreeBytes(),
    };
  }
}
