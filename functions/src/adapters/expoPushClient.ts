import { SECOND_MS } from '@boothline/domain';
import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import pRetry from 'p-retry';
import { Agent, errors, interceptors } from 'undici';

export const MAX_PUSH_ATTEMPTS = 3;

export interface ExpoPushOptions {
  /** The origin of the Expo push API. */
  url: string;
  accessToken: string;
  /** For each of connecting, the response's headers and its body. */
  timeoutMs?: number;
  /** The wait before the second attempt. It doubles for the third. */
  retryDelayMs?: number;
}

export interface ExpoPushClient {
  /** Returns one ticket per message, in order. */
  sendMessages(messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]>;
  /** Omits a receipt that is not ready. */
  getReceipts(ticketIds: string[]): Promise<Record<string, ExpoPushReceipt>>;
}

/** Expo documents network errors, 429 and 5xx as temporary. */
function isTemporaryFailure({ cause }: Error): boolean {
  if (!(cause instanceof errors.ResponseError)) return cause !== undefined;
  return cause.statusCode === 429 || cause.statusCode >= 500;
}

export function createExpoPushClient(options: ExpoPushOptions): ExpoPushClient {
  const { url, accessToken, timeoutMs = 3 * SECOND_MS, retryDelayMs = SECOND_MS / 2 } = options;
  const { origin } = new URL(url);
  // The SDK has no option for an address or a timeout, but accepts a dispatcher.
  const httpAgent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  }).compose(
    (dispatch) => (request, handler) => dispatch({ ...request, origin }, handler),
    // Hides the status from the SDK, whose own retries of a 429 would multiply the attempts.
    interceptors.responseError(),
  );
  const expo = new Expo({ accessToken, httpAgent });

  return {
    sendMessages: (messages) =>
      pRetry(() => expo.sendPushNotificationsAsync(messages), {
        retries: MAX_PUSH_ATTEMPTS - 1,
        minTimeout: retryDelayMs,
        shouldRetry: ({ error }) => isTemporaryFailure(error),
      }),

    async getReceipts(ticketIds) {
      const chunks = expo.chunkPushNotificationReceiptIds(ticketIds);
      const receipts = await Promise.all(
        chunks.map((ids) => expo.getPushNotificationReceiptsAsync(ids)),
      );
      return Object.fromEntries(receipts.flatMap(Object.entries));
    },
  };
}
