import { getImageNames, type Template } from '@boothline/domain';
import { type QueryClient, QueryObserver, skipToken } from '@tanstack/react-query';

import type { ConnectionStore } from '../../stores/connectionStore';
import { createDraftStore, type DraftStore } from '../../stores/draftStore';
import type { Session } from '../auth/authService';
import type { LiveQueryRegistry } from '../cache/liveQueries';
import type { Services } from '../createServices';
import type { DocumentMap, Unsubscribe } from '../subscription';
import type { Draft } from './draft';
import { createDraftFiles } from './draftFiles';
import { startDraftSync } from './draftSync';
import { readTemplateCache, writeTemplateCache } from './templateCache';
import { createTemplateImages, type TemplateImages } from './templateImages';
import { createTemplateQueries } from './templateQueries';

/** A session's templates on the phone: the offline copy, the drafts and their images. */
export interface TemplateLibrary {
  drafts: DraftStore;
  images: TemplateImages;
  /** Loads the phone's files. Call it before `start`. */
  restore(): Promise<void>;
  start(): Unsubscribe;
}

interface SessionParts {
  session: Session;
  queryClient: QueryClient;
  liveQueries: LiveQueryRegistry;
  connection: ConnectionStore;
}

function getDraftImageNames({ content, pendingSave }: Draft): string[] {
  return [content, pendingSave ?? content].flatMap(({ layout }) => getImageNames(layout));
}

export function createTemplateLibrary(
  services: Services,
  { session, queryClient, liveQueries, connection }: SessionParts,
): TemplateLibrary {
  const { fileStore, templates, deviceClock } = services;
  const query = createTemplateQueries(services, session.orgId).templates;
  const { queryKey } = query;
  let isStopped = false;
  /** Tells a template that has just been deleted from one that has not arrived yet. */
  let previousTemplates: DocumentMap<Template> = {};
  const draftFiles = createDraftFiles(fileStore, session);
  const drafts = createDraftStore(draftFiles, deviceClock);
  const images = createTemplateImages(services, session, () => isStopped);
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });

  function getStoredImageNames(): string[] {
    const stored = queryClient.getQueryData<DocumentMap<Template>>(queryKey) ?? {};
    return Object.values(stored).flatMap(({ layout }) => getImageNames(layout));
  }

  function handleTemplates(stored: DocumentMap<Template>): void {
    writeTemplateCache(fileStore, session, stored).catch(console.warn);
    const undelivered = Object.entries(drafts.getState().recentSaves).filter(
      ([id, { revision }]) => revision > ((stored[id] ?? previousTemplates[id])?.revision ?? 0),
    );
    previousTemplates = stored;
    drafts.setState({ recentSaves: Object.fromEntries(undelivered) });
  }

  return {
    drafts,
    images,

    async restore() {
      const cachedTemplates = await readTemplateCache(fileStore, session);
      if (cachedTemplates) queryClient.setQueryData(queryKey, cachedTemplates);
      previousTemplates = cachedTemplates ?? {};
      const stored = await draftFiles.readAll();
      drafts.load(stored);
      // At launch no undo history refers to an image. An unreadable draft may refer to any.
      if (stored.hasUnreadableDraft) return;
      await images.pruneImages(stored.drafts.flatMap(getDraftImageNames), getStoredImageNames());
    },

    start() {
      const observer = new QueryObserver<DocumentMap<Template>>(queryClient, {
        queryKey,
        queryFn: skipToken,
        notifyOnChangeProps: ['data'],
      });
      const stopFunctions = [
        observer.subscribe(({ data }) => data && handleTemplates(data)),
        liveQueries.retain(query),
        startDraftSync({ drafts, connection, templates, images, getStoredImageNames }),
      ];
      return () => {
        isStopped = true;
        for (const stop of stopFunctions) stop();
      };
    },
  };
}
