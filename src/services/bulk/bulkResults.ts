import {
  type BoothMessage,
  type Command,
  getCommandStatus,
  getMessageStatus,
} from '@boothline/domain';

import { strings } from '../../locales/en';
import { formatError, formatMessageStatus } from '../../locales/format';

/** In the order in which results are listed. */
export const BULK_OUTCOMES = ['failed', 'skipped', 'waiting', 'done'] as const;
export type BulkOutcome = (typeof BULK_OUTCOMES)[number];

export interface BulkResult {
  outcome: BulkOutcome;
  detail: string;
}

const text = strings.bulk;

export const SKIPPED_RESULT: BulkResult = { outcome: 'skipped', detail: text.skippedOffline };

/** The result of a write that has not been stored: still on its way, or refused. */
export function getUnsentResult(error: Error | undefined): BulkResult {
  return error
    ? { outcome: 'failed', detail: `${strings.commands.notSent}. ${formatError(error)}` }
    : { outcome: 'waiting', detail: text.sending };
}

/** Without live data, a timeout may only mean that this phone missed the result. */
const UNCONFIRMED_RESULT: BulkResult = { outcome: 'waiting', detail: text.unconfirmed };

export function getCommandResult(
  command: Pick<Command, 'type' | 'status' | 'expiresAt' | 'resultDeadline' | 'errorText'>,
  now: number,
  isLive: boolean,
): BulkResult {
  const status = getCommandStatus(command, now);
  if (!isLive && status !== command.status) return UNCONFIRMED_RESULT;
  switch (status) {
    case 'pending':
    case 'acked':
      return { outcome: 'waiting', detail: text.pending };
    case 'done':
      return { outcome: 'done', detail: text.done };
    case 'failed':
      return { outcome: 'failed', detail: command.errorText ?? strings.commands.noResult };
    case 'expired':
      // A `sendTemplate` has no timeout: it expires when it is superseded or its template deleted.
      return command.type === 'sendTemplate'
        ? { outcome: 'failed', detail: strings.activity.templateWithdrawn }
        : { outcome: 'failed', detail: strings.commands.expiredMessage };
  }
}

export function getMessageResult(
  message: BoothMessage,
  now: number,
  { isLive, isBoothOnline }: { isLive: boolean; isBoothOnline: boolean },
): BulkResult {
  const status = getMessageStatus(message, now);
  const detail = formatMessageStatus(message, now);
  if (status === 'notDelivered') return isLive ? { outcome: 'failed', detail } : UNCONFIRMED_RESULT;
  if (status !== 'sent') return { outcome: 'done', detail };
  return { outcome: 'waiting', detail: isBoothOnline ? detail : text.messageQueued };
}
