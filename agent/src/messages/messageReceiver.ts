import {
  POLL_MAX_ID_COUNT,
  SECOND_MS,
  type DeliveredMessage,
  type MessageReceiptRequest,
  type RemoteImage,
} from '@boothline/domain';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import pTimeout from 'p-timeout';

import { hasServerErrorCode } from '../server/serverError';
import { MIN_RETRY_DELAY_MS } from '../session/connection';
import type { SessionContext } from '../session/sessionContext';
import { getPendingReceipt } from './messageRecord';

/** After this long, a message is shown without its image rather than not at all. */
export const MESSAGE_IMAGE_TIMEOUT_MS = 20 * SECOND_MS;
const MESSAGE_IMAGE_RETRY_COUNT = 4;

/** Stores the messages of poll responses in order, and sends their receipts until accepted. */
export class MessageReceiver {
  private readonly enqueue = pLimit(1);
  /** Messages that are received but not on disk, and so must not be reported `delivered`. */
  private readonly unsavedIds = new Set<string>();
  private readonly reportingIds = new Set<string>();

  constructor(private readonly context: SessionContext) {}

  /** Sends the receipts that an earlier agent process left, and each later one. */
  start(): void {
    const { messages, signal } = this.context;
    const unsubscribe = messages.onChange(() => this.sendPendingReceipts());
    signal.addEventListener('abort', unsubscribe);
    this.sendPendingReceipts();
  }

  getHeldMessageIds(): string[] {
    const unreportedIds = this.context.messages
      .getRecords()
      .filter(({ reportedStatus }) => reportedStatus === 'sent')
      .map(({ id }) => id);
    return [...new Set([...unreportedIds, ...this.unsavedIds])].slice(-POLL_MAX_ID_COUNT);
  }

  /** Stores `deliveredMessages` without waiting for them. Returns how many were not seen before. */
  acceptMessages(deliveredMessages: DeliveredMessage[]): number {
    const { messages, serverClock } = this.context;
    const newMessages = deliveredMessages.filter(
      ({ id, expiresAt }) =>
        !this.unsavedIds.has(id) &&
        !messages.findRecord(id) &&
        serverClock.now() < Date.parse(expiresAt),
    );
    for (const message of newMessages) {
      this.unsavedIds.add(message.id);
      void this.enqueue(async () => {
        if (message.image) await this.loadImage(message.image);
        // Not awaited, which keeps the disk out of the next message's latency.
        if (!this.context.signal.aborted) void this.storeMessage(message);
      });
    }
    return newMessages.length;
  }

  private async loadImage(image: RemoteImage): Promise<void> {
    const { images, downloadImage, signal, logger } = this.context;
    const attempts = pRetry(() => images.loadImage(image, downloadImage), {
      retries: MESSAGE_IMAGE_RETRY_COUNT,
      minTimeout: MIN_RETRY_DELAY_MS,
      signal,
    });
    await pTimeout(attempts, { milliseconds: MESSAGE_IMAGE_TIMEOUT_MS }).catch((error: unknown) => {
      if (!signal.aborted) logger.error(`Downloading image ${image.key} failed`, error);
    });
  }

  private async storeMessage({ image, expiresAt, ...content }: DeliveredMessage): Promise<void> {
    const { messages, images, logger } = this.context;
    try {
      await Promise.all([
        messages.addRecord({
          ...content,
          imageKey: image?.key ?? null,
          expiresAt: Date.parse(expiresAt),
          viewedAt: null,
          reportedStatus: 'sent',
        }),
        image && images.saveImage(image.key),
      ]);
      this.unsavedIds.delete(content.id);
      this.sendPendingReceipts();
    } catch (error) {
      logger.error(`Saving message ${content.id} failed`, error);
    }
  }

  private sendPendingReceipts(): void {
    for (const record of this.context.messages.getRecords()) {
      const receipt = getPendingReceipt(record);
      if (!receipt || this.reportingIds.has(record.id)) continue;
      if (receipt.status === 'delivered' && this.unsavedIds.has(record.id)) continue;
      void this.sendReceipt(record.id, receipt);
    }
  }

  private async sendReceipt(id: string, receipt: MessageReceiptRequest): Promise<void> {
    const { connection, messages, signal, logger } = this.context;
    this.reportingIds.add(id);
    try {
      await connection.sendUntilAccepted((client) =>
        client.sendMessageReceipt(id, receipt).catch((error: unknown) => {
          if (!hasServerErrorCode(error, 'messageNotFound', 'boothMismatch')) throw error;
          logger.error(`The server discarded the receipt of message ${id}`, error);
        }),
      );
      this.reportingIds.delete(id);
      messages.markReported(id, receipt.status);
    } catch (error) {
      if (!signal.aborted) logger.error(`Reporting message ${id} failed`, error);
    }
  }
}
