import {
  type DeliveredCommand,
  MINUTE_MS,
  SECOND_MS,
  sendTemplatePayloadSchema,
  type TemplateSummary,
  templateSummarySchema,
} from '@boothline/domain';
import pLimit from 'p-limit';
import pRetry from 'p-retry';

import { getErrorCode, OperatorError } from '../errors';
import { hasServerErrorCode, ServerError } from '../server/serverError';
import type { SessionContext } from '../session/sessionContext';
import { sleep } from '../time/sleep';
import { downloadTemplateFiles, HashMismatchError, type TemplateFiles } from './templateFiles';

export const TEMPLATE_ERROR_TEXTS = {
  unavailable: 'The template was deleted before the booth could download it.',
  superseded:
    'The booth kept a newer template, or that of its event. Send this one again to use it.',
  undownloaded: 'The booth could not download the template. Check its network and send it again.',
  damaged: 'The template arrived damaged, so the booth kept its previous one. Send it again.',
  locked:
    'A program on the booth PC is holding the overlay file open. Stop the booth, then send the template again.',
  unsaved: 'The booth PC could not write the template to its disk. Is it full?',
};

/** About two and a half minutes in all. */
const RETRY_OPTIONS = { retries: 9, minTimeout: SECOND_MS / 2, maxTimeout: 30 * SECOND_MS };
export const PREFETCH_RETRY_DELAY_MS = MINUTE_MS / 2;

function describeFailure(error: unknown): string {
  if (error instanceof HashMismatchError) return TEMPLATE_ERROR_TEXTS.damaged;
  if (error instanceof ServerError) return TEMPLATE_ERROR_TEXTS.undownloaded;
  const isLocked = ['EPERM', 'EBUSY', 'EACCES'].includes(getErrorCode(error) ?? '');
  return isLocked ? TEMPLATE_ERROR_TEXTS.locked : TEMPLATE_ERROR_TEXTS.unsaved;
}

/** Downloads the templates that are sent by hand, and those of the booth's events in advance. */
export class TemplateReceiver {
  private readonly enqueuePrefetch = pLimit(1);
  private prefetchDelayController = new AbortController();

  constructor(private readonly context: SessionContext) {}

  /** Keeps the events' templates on disk until the session ends. */
  start(): void {
    const { config, templates, signal } = this.context;
    const requestPrefetch = (): void => {
      this.prefetchDelayController.abort();
      if (this.enqueuePrefetch.pendingCount === 0) void this.enqueuePrefetch(() => this.prefetch());
    };
    for (const source of [config, templates]) {
      signal.addEventListener('abort', source.onChange(requestPrefetch));
    }
    signal.addEventListener('abort', () => this.prefetchDelayController.abort());
    requestPrefetch();
  }

  /** Executes a `sendTemplate`. Attempts are not counted while the server is unreachable. */
  async receiveTemplate({ payload }: DeliveredCommand): Promise<void> {
    const { templates, signal } = this.context;
    const { templateId, sentAt } = sendTemplatePayloadSchema.parse(payload);
    const options = { sentAt: Date.parse(sentAt), signal };
    let download: [TemplateSummary, TemplateFiles] | null = null;

    const isInstalled = await pRetry(
      async () => {
        download ??= await this.downloadTemplate(templateId);
        return download && templates.installSentTemplate(...download, options);
      },
      { ...RETRY_OPTIONS, signal },
    ).catch((cause: unknown) => {
      throw new OperatorError(describeFailure(cause), { cause });
    });
    if (isInstalled === null) throw new OperatorError(TEMPLATE_ERROR_TEXTS.unavailable);
    if (!isInstalled) throw new OperatorError(TEMPLATE_ERROR_TEXTS.superseded);
  }

  /** Asks for newly signed URLs each time. Returns null if the template no longer exists. */
  private async downloadTemplate(
    templateId: string,
  ): Promise<[TemplateSummary, TemplateFiles] | null> {
    const { connection, downloadTemplateFile } = this.context;
    const template = await connection.sendUntilAccepted((client) =>
      client.fetchTemplate(templateId).catch((error: unknown) => {
        if (hasServerErrorCode(error, 'templateNotFound')) return null;
        throw error;
      }),
    );
    if (!template) return null;
    const files = await downloadTemplateFiles(template, downloadTemplateFile);
    return [templateSummarySchema.parse(template), files];
  }

  /** Tries each missing template, earliest event first, and repeats until none fails. */
  private async prefetch(): Promise<void> {
    const { templates, logger, signal } = this.context;
    const triedIds = new Set<string>();
    while (!signal.aborted && this.enqueuePrefetch.pendingCount === 0) {
      const templateId = templates.findMissingTemplate(triedIds)?.templateId;
      if (templateId) {
        triedIds.add(templateId);
        await this.downloadTemplate(templateId)
          .then((download) => download && templates.cacheTemplate(...download, signal))
          .catch((error: unknown) => {
            if (!signal.aborted) logger.error(`Downloading template ${templateId} failed`, error);
          });
        continue;
      }
      triedIds.clear();
      if (!templates.findMissingTemplate(triedIds)) return;
      this.prefetchDelayController = new AbortController();
      await sleep(PREFETCH_RETRY_DELAY_MS, this.prefetchDelayController.signal);
    }
  }
}
