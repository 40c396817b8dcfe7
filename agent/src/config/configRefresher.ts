import { MINUTE_MS } from '@boothline/domain';
import pRetry from 'p-retry';

import { MIN_RETRY_DELAY_MS } from '../session/connection';
import type { SessionContext } from '../session/sessionContext';
import type { StatusReporter } from '../session/statusReporter';
import { sleep } from '../time/sleep';

export const MAX_REFRESH_RETRY_DELAY_MS = MINUTE_MS;

/** Fetches the config and its lock image. Only the latest refresh stores its response. */
export class ConfigRefresher {
  private controller = new AbortController();
  private latestRefresh = Promise.resolve();

  constructor(
    private readonly context: SessionContext,
    private readonly reporter: StatusReporter,
  ) {
    context.signal.addEventListener('abort', () => this.controller.abort());
  }

  /**
   * Resolves once a config that was requested after this call is on disk with its image. Retries
   * until then, and rejects if the session ends.
   */
  refreshConfig(): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    this.latestRefresh = this.runRefresh(this.controller.signal);
    return this.latestRefresh;
  }

  private async runRefresh(signal: AbortSignal): Promise<void> {
    try {
      // Yields, so that the commands of one poll response share one request.
      await sleep(0, signal);
      this.context.signal.throwIfAborted();
      await pRetry(() => this.fetchAndStore(signal), {
        retries: Infinity,
        minTimeout: MIN_RETRY_DELAY_MS,
        maxTimeout: MAX_REFRESH_RETRY_DELAY_MS,
        randomize: true,
        signal,
        onFailedAttempt: ({ error, attemptNumber }) => {
          if (attemptNumber > 1 || signal.aborted) return;
          this.context.logger.error('Refreshing the config failed; retrying', error);
        },
      });
    } catch (error) {
      const isSuperseded = signal !== this.controller.signal;
      if (!isSuperseded) throw error;
      await this.latestRefresh;
    }
  }

  /** Each attempt fetches the config again, which renews the image's signed URL. */
  private async fetchAndStore(signal: AbortSignal): Promise<void> {
    const { connection, config, counter, images, downloadImage } = this.context;
    // The server moves its own baseline only once a heartbeat has shown it the swapped printer.
    if (counter.hasMovedBaseline()) await this.reporter.sendHeartbeat();
    const response = await connection.send((client) => client.fetchConfig());
    signal.throwIfAborted();
    counter.setBaseline(response.counterBaseline);
    await config.save(response);
    if (!response.lockImage) return;
    const { key, url } = response.lockImage;
    if (url !== null) await images.loadImage({ key, url }, downloadImage);
    else if (!images.hasImage(key))
      throw new Error(`lockImage.url is null for uncached key ${key}`);
    signal.throwIfAborted();
    await images.saveImage(key);
    signal.throwIfAborted();
    await config.releasePreviousLockImage();
  }
}
