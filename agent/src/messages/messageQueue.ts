import { MINUTE_MS } from '@boothline/domain';

import { PhotoSessionGate, type GateDependencies } from '../activity/photoSessionGate';
import { ChangeEmitter } from '../changeEmitter';
import type { Logger } from '../logger';
import type { Store } from '../storage/store';
import { DeadlineTimer } from '../time/deadlineTimer';
import type { ServerClock } from '../time/serverClock';
import { getPendingReceipt, type MessageRecord, type MessageRecords } from './messageRecord';

export const MESSAGE_DISPLAY_MS = MINUTE_MS;

interface QueueDependencies extends GateDependencies {
  serverClock: ServerClock;
  logger: Logger;
}

/** Holds the booth's messages, and offers them to the display one at a time and once each. */
export class MessageQueue extends ChangeEmitter {
  private readonly gate: PhotoSessionGate;
  private readonly expiryTimer: DeadlineTimer;
  private readonly displayTimer: DeadlineTimer;
  private current: MessageRecord | null = null;
  /** Whether the display has reported `current` shown. */
  private isShowing = false;

  constructor(
    private readonly store: Store<MessageRecords>,
    private readonly dependencies: QueueDependencies,
  ) {
    super();
    const { serverClock, monotonicClock, signal } = dependencies;
    const selectMessage = (): void => this.selectMessage();
    this.gate = new PhotoSessionGate(dependencies);
    this.expiryTimer = new DeadlineTimer(serverClock, signal, selectMessage);
    this.displayTimer = new DeadlineTimer(monotonicClock, signal, () => this.endShowing());
    for (const source of [serverClock, this.gate]) source.onChange(selectMessage);
    selectMessage();
  }

  getRecords(): MessageRecord[] {
    return this.store.get().records;
  }

  findRecord(id: string): MessageRecord | undefined {
    return this.getRecords().find((record) => record.id === id);
  }

  getCurrentMessage(): MessageRecord | null {
    return this.current;
  }

  /** Returns the images of the messages that are being shown or still may be. */
  getImageKeys(): string[] {
    const records = [this.current, ...this.getWaitingRecords()];
    return records.flatMap((record) => record?.imageKey ?? []);
  }

  /** Queues the message at once, and resolves when it is on disk. */
  addRecord(record: MessageRecord): Promise<void> {
    return this.saveRecords([...this.getRecords(), record]);
  }

  markShown(id: string): void {
    if (id !== this.current?.id || this.isShowing) return;
    const { serverClock, monotonicClock } = this.dependencies;
    this.isShowing = true;
    this.displayTimer.setDeadline(monotonicClock.now() + MESSAGE_DISPLAY_MS);
    this.updateRecord(id, { viewedAt: serverClock.now() });
  }

  markReported(id: string, reportedStatus: MessageRecord['reportedStatus']): void {
    this.updateRecord(id, { reportedStatus });
  }

  dismissMessage(id: string): void {
    if (id !== this.current?.id) return;
    // A tap can overtake the page's report, and proves as well that the message was shown.
    this.markShown(id);
    this.endShowing();
  }

  async clear(): Promise<void> {
    const write = this.getRecords().length > 0 && this.saveRecords([]);
    this.endShowing();
    await write;
  }

  private getWaitingRecords(): MessageRecord[] {
    const now = this.dependencies.serverClock.now();
    return this.getRecords().filter(
      ({ viewedAt, expiresAt }) => viewedAt === null && now < expiresAt,
    );
  }

  private endShowing(): void {
    this.isShowing = false;
    this.displayTimer.setDeadline(null);
    this.selectMessage();
  }

  private selectMessage(): void {
    if (!this.isShowing) {
      // A clock that may be far behind cannot tell whether a message has expired.
      const canBegin = !this.dependencies.serverClock.isLowerBound();
      const next = (canBegin && this.getWaitingRecords()[0]) || null;
      this.current = this.gate.requestScreen(next && next.id) ? next : null;
      this.expiryTimer.setDeadline(next && next.expiresAt);
    }
    this.emitChange();
  }

  private updateRecord(id: string, changes: Partial<MessageRecord>): void {
    const { logger } = this.dependencies;
    this.saveRecords(
      this.getRecords().map((record) => (record.id === id ? { ...record, ...changes } : record)),
    ).catch((error: unknown) => logger.error(`Saving message ${id} failed`, error));
  }

  /** A record stays until it expires, so that a repeated delivery is recognized. */
  private saveRecords(records: MessageRecord[]): Promise<void> {
    const now = this.dependencies.serverClock.now();
    const write = this.store.update({
      records: records.filter((record) => now < record.expiresAt || getPendingReceipt(record)),
    });
    this.selectMessage();
    return write;
  }
}
