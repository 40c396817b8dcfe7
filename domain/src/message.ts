import { z } from 'zod';

import { HOUR_MS } from './time';

export const MESSAGE_MAX_LENGTH = 200;
/** A message that is not shown within this time never is, so it cannot reach the next event. */
export const MESSAGE_TTL_MS = HOUR_MS;

export const messageTextSchema = z
  .string()
  .transform((input) => input.replace(/\r\n?/g, '\n').trim())
  .pipe(z.string().min(1).max(MESSAGE_MAX_LENGTH));

/** `organizations/{orgId}/messages/{id}`. The optional fields are written by the server. */
export interface BoothMessage<Time = number> {
  boothId: string;
  text: string;
  /** `#rrggbb` in lower case. */
  bgColor: string;
  imageKey: string | null;
  status: 'sent' | 'delivered' | 'viewed';
  createdBy: string;
  sentAt: Time;
  /** `MESSAGE_TTL_MS` after the tap, in server time. */
  expiresAt: Time;
  deliveredAt?: Time;
  /** When the booth first showed it, by the agent's corrected clock. */
  viewedAt?: Time;
}

export type MessageStatus = BoothMessage['status'] | 'notDelivered';

export function getMessageStatus(
  message: Pick<BoothMessage, 'status' | 'expiresAt'>,
  now: number,
): MessageStatus {
  return message.status === 'sent' && now >= message.expiresAt ? 'notDelivered' : message.status;
}
