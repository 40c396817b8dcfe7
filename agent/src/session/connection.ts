import { SECOND_MS } from '@boothline/domain';
import pRetry from 'p-retry';

import { getErrorMessage } from '../errors';
import type { Logger } from '../logger';
import type { ServerClient } from '../server/serverClient';
import { hasServerErrorCode } from '../server/serverError';

export const MIN_RETRY_DELAY_MS = SECOND_MS / 2;
export const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting';

interface ConnectionOptions {
  client: ServerClient;
  signal: AbortSignal;
  logger: Logger;
  /** Called when the server refuses the token. It must abort `signal`. */
  onRevoked(): void;
}

/** Sends the requests of one session, and tracks whether they reach the server. */
export class Connection {
  private status: ConnectionStatus = 'connecting';

  constructor(private readonly options: ConnectionOptions) {}

  getStatus(): ConnectionStatus {
    return this.status;
  }

  /** Makes one attempt. */
  async send<Response>(request: (client: ServerClient) => Promise<Response>): Promise<Response> {
    const { client, signal, logger, onRevoked } = this.options;
    signal.throwIfAborted();
    try {
      const response = await request(client);
      if (this.status !== 'connected') logger.info('Connected to the server');
      this.status = 'connected';
      return response;
    } catch (error) {
      signal.throwIfAborted();
      if (this.status !== 'reconnecting') logger.error(getErrorMessage(error));
      this.status = 'reconnecting';
      if (hasServerErrorCode(error, 'invalidToken')) onRevoked();
      throw error;
    }
  }

  /** Repeats `request` with exponential backoff and jitter. Rejects only if the session ends. */
  sendUntilAccepted<Response>(
    request: (client: ServerClient) => Promise<Response>,
  ): Promise<Response> {
    return pRetry(() => this.send(request), {
      retries: Infinity,
      minTimeout: MIN_RETRY_DELAY_MS,
      maxTimeout: MAX_RETRY_DELAY_MS,
      randomize: true,
      signal: this.options.signal,
    });
  }
}
