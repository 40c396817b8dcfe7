import { isDeepStrictEqual } from 'node:util';

import {
  type BoothTemplates,
  documentIdSchema,
  type EventTemplate,
  SECOND_MS,
  type TemplateSummary,
  templateSummarySchema,
} from '@boothline/domain';
import pLimit from 'p-limit';
import { z } from 'zod';

import { ChangeEmitter } from '../changeEmitter';
import type { ConfigCache } from '../config/configCache';
import type { Logger } from '../logger';
import type { Storage } from '../storage/storage';
import type { Store, StoreDefinition } from '../storage/store';
import { DeadlineTimer } from '../time/deadlineTimer';
import type { ServerClock } from '../time/serverClock';
import {
  type CachedTemplate,
  cachedTemplateSchema,
  readCachedTemplate,
  removeUnusedCacheFiles,
  writeCachedTemplate,
} from './templateCache';
import { type TemplateFiles, writeTemplateFiles } from './templateFiles';

export const EVENT_TEMPLATE_RETRY_DELAY_MS = 5 * SECOND_MS;

const templateRecordSchema = z.object({
  current: templateSummarySchema.extend({ eventId: documentIdSchema.nullable() }).nullable(),
  /** When the last template that was installed by hand had been sent, in server time. */
  lastSentAt: z.number(),
  cached: z.array(cachedTemplateSchema),
});
type TemplateRecord = z.infer<typeof templateRecordSchema>;

export const TEMPLATE_STORE: StoreDefinition<TemplateRecord> = {
  fileName: 'templates.json',
  formatVersion: 1,
  schema: templateRecordSchema,
  initialValue: { current: null, lastSentAt: 0, cached: [] },
};

interface TemplateContext {
  storage: Storage;
  templateDirectory: Storage;
  config: ConfigCache;
  serverClock: ServerClock;
  logger: Logger;
  signal: AbortSignal;
}

/**
 * Decides what the template directory holds: the template that was last sent by hand, or that of
 * the event in progress, whichever began later. It needs no network.
 */
export class TemplateController extends ChangeEmitter {
  /** Every change runs alone, so that the record always describes the files. */
  private readonly enqueue = pLimit(1);
  private readonly timer: DeadlineTimer;
  private isFailing = false;

  constructor(
    private readonly store: Store<TemplateRecord>,
    private readonly context: TemplateContext,
  ) {
    super();
    const { config, serverClock, signal } = context;
    const applySchedule = (): void => void this.enqueue(() => this.applySchedule());
    this.timer = new DeadlineTimer(serverClock, signal, applySchedule);
    for (const source of [config, serverClock]) source.onChange(applySchedule);
    applySchedule();
  }

  getReport(): BoothTemplates {
    const { current, cached } = this.store.get();
    const stored = cached.map(({ summary: { templateId, revision } }) => ({
      templateId,
      revision,
    }));
    return { current, stored };
  }

  /** Returns the first event template whose latest revision is not on disk. */
  findMissingTemplate(excludedIds: Set<string>): EventTemplate | undefined {
    return this.getSchedule().find(
      ({ templateId, revision }) =>
        !excludedIds.has(templateId) && this.findCached(templateId)?.summary.revision !== revision,
    );
  }

  cacheTemplate(
    summary: TemplateSummary,
    files: TemplateFiles,
    signal: AbortSignal,
  ): Promise<void> {
    return this.enqueue(async () => {
      signal.throwIfAborted();
      const template = await writeCachedTemplate(this.context.storage, summary, files);
      await this.saveCached([...this.omitCached(summary.templateId), template]);
      await this.applySchedule();
    });
  }

  /** Makes a template that was sent by hand current. Returns false if a later one takes precedence. */
  installSentTemplate(
    summary: TemplateSummary,
    files: TemplateFiles,
    { sentAt, signal }: { sentAt: number; signal: AbortSignal },
  ): Promise<boolean> {
    return this.enqueue(async () => {
      signal.throwIfAborted();
      const event = this.findEventInProgress();
      const eventStart =
        event && this.findCached(event.templateId) ? Date.parse(event.startsAt) : 0;
      if (sentAt < Math.max(eventStart, this.store.get().lastSentAt)) return false;
      await writeTemplateFiles(this.context.templateDirectory, files);
      await this.save({ current: { ...summary, eventId: null }, lastSentAt: sentAt });
      return true;
    });
  }

  /** Forgets the organization's templates. The directory keeps its files, so printing goes on. */
  clear(): Promise<void> {
    return this.enqueue(async () => {
      await this.save(TEMPLATE_STORE.initialValue);
      await removeUnusedCacheFiles(this.context.storage, []);
    });
  }

  /** Resolves once no change is in progress. */
  flush(): Promise<void> {
    return this.enqueue(() => undefined);
  }

  private getSchedule(): EventTemplate[] {
    return this.context.config.get()?.eventTemplates ?? [];
  }

  private findEventInProgress(): EventTemplate | undefined {
    const now = this.context.serverClock.now();
    return this.getSchedule().find(
      ({ startsAt, endsAt }) => Date.parse(startsAt) <= now && now < Date.parse(endsAt),
    );
  }

  private findCached(templateId: string): CachedTemplate | undefined {
    return this.store.get().cached.find(({ summary }) => summary.templateId === templateId);
  }

  private omitCached(templateId: string): CachedTemplate[] {
    return this.store.get().cached.filter(({ summary }) => summary.templateId !== templateId);
  }

  /** Never rejects. After a failure, such as a file that is held open, it runs again. */
  private async applySchedule(): Promise<void> {
    const { serverClock, logger, signal } = this.context;
    if (signal.aborted) return;
    const starts = this.getSchedule().map(({ startsAt }) => Date.parse(startsAt));
    this.timer.setDeadline(starts.find((start) => start > serverClock.now()) ?? null);
    try {
      await this.installEventTemplate();
      const usedIds = this.getSchedule().map(({ templateId }) => templateId);
      const { cached } = this.store.get();
      await this.saveCached(cached.filter(({ summary }) => usedIds.includes(summary.templateId)));
      this.isFailing = false;
    } catch (error) {
      if (!this.isFailing) logger.error('Installing the event’s template failed; retrying', error);
      this.isFailing = true;
      this.timer.setDeadline(serverClock.now() + EVENT_TEMPLATE_RETRY_DELAY_MS);
    }
  }

  /** Whether a template that was sent during `event` stays. The event's own still follows edits. */
  private isOverridden(event: EventTemplate, { templateId, revision }: TemplateSummary): boolean {
    const { current, lastSentAt } = this.store.get();
    const isEdit = current?.templateId === templateId && revision > current.revision;
    return lastSentAt >= Date.parse(event.startsAt) && !isEdit;
  }

  private async installEventTemplate(): Promise<void> {
    const event = this.findEventInProgress();
    const template = event && this.findCached(event.templateId);
    if (!template || this.isOverridden(event, template.summary)) return;
    const current = { ...template.summary, eventId: event.eventId };
    if (isDeepStrictEqual(current, this.store.get().current)) return;

    const files = await readCachedTemplate(this.context.storage, template);
    // Dropping a damaged copy makes the session download it again.
    if (!files) return this.saveCached(this.omitCached(event.templateId));
    await writeTemplateFiles(this.context.templateDirectory, files);
    await this.save({ current });
  }

  private async saveCached(cached: CachedTemplate[]): Promise<void> {
    if (await this.save({ cached })) await removeUnusedCacheFiles(this.context.storage, cached);
  }

  /** Returns whether anything changed. */
  private async save(changes: Partial<TemplateRecord>): Promise<boolean> {
    const record = this.store.get();
    if (isDeepStrictEqual({ ...record, ...changes }, record)) return false;
    await this.store.update(changes).finally(() => this.emitChange());
    return true;
  }
}
