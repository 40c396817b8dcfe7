import { deliveredMessageSchema, type MessageReceiptRequest } from '@boothline/domain';
import { z } from 'zod';

import type { StoreDefinition } from '../storage/store';

const messageRecordSchema = deliveredMessageSchema
  .pick({ id: true, text: true, bgColor: true })
  .extend({
    imageKey: z.string().nullable(),
    expiresAt: z.number(),
    /** When the display page reported the message shown. */
    viewedAt: z.number().nullable(),
    /** The status that the server has acknowledged. */
    reportedStatus: z.enum(['sent', 'delivered', 'viewed']),
  });
export type MessageRecord = z.infer<typeof messageRecordSchema>;

export interface MessageRecords {
  /** Oldest first. */
  records: MessageRecord[];
}

export const MESSAGE_STORE: StoreDefinition<MessageRecords> = {
  fileName: 'messages.json',
  formatVersion: 1,
  schema: z.object({ records: z.array(messageRecordSchema) }),
  initialValue: { records: [] },
};

/** Returns the receipt that the server still lacks, or null. */
export function getPendingReceipt(record: MessageRecord): MessageReceiptRequest | null {
  const { viewedAt, reportedStatus } = record;
  if (reportedStatus === 'viewed') return null;
  if (viewedAt !== null) return { status: 'viewed', viewedAt: new Date(viewedAt).toISOString() };
  return reportedStatus === 'sent' ? { status: 'delivered' } : null;
}
