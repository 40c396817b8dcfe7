import type { TemplateDelivery } from '@boothline/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { createRandomId } from '../services/createRandomId';
import type { WithId } from '../services/subscription';
import { listTemplateItems, type TemplateItem } from '../services/templates/templateItems';
import type { DeliveryFilter } from '../services/templates/templateService';
import { type DraftStore, setEntry } from '../stores/draftStore';
import { type Action, useAction } from './useAction';
import { useIsLive } from './useConnection';
import { useLiveQuery } from './useLiveQuery';

export function useDraftStore(): DraftStore {
  return useSessionScope().templateLibrary.drafts;
}

export function useDraftCount(): number {
  return useStore(useDraftStore(), ({ drafts }) => Object.keys(drafts).length);
}

export interface TemplateList {
  /** The company's templates and this phone's drafts. Only the drafts until `isLoaded`. */
  items: TemplateItem[];
  isLoaded: boolean;
  error: Error | null;
}

export function useTemplates(): TemplateList {
  const { data, error } = useLiveQuery(useSessionScope().queries.templates);
  const localState = useStore(
    useDraftStore(),
    useShallow(({ drafts, saveErrors, recentSaves }) => ({ drafts, saveErrors, recentSaves })),
  );
  const items = useMemo(() => listTemplateItems(data ?? {}, localState), [data, localState]);
  return { items, isLoaded: data !== undefined, error };
}

/** `item` is null when the template does not exist, and undefined until that is known. */
export function useTemplate(templateId: string | null): {
  item: TemplateItem | null | undefined;
  error: Error | null;
} {
  const { items, isLoaded, error } = useTemplates();
  const item = items.find(({ id }) => id === templateId);
  return { item: item ?? (isLoaded || templateId === null ? null : undefined), error };
}

export function useDeliveries({
  field,
  value,
}: DeliveryFilter): UseQueryResult<WithId<TemplateDelivery>[]> {
  const { queries } = useSessionScope();
  return useLiveQuery(
    useMemo(() => queries.getDeliveries({ field, value }), [queries, field, value]),
  );
}

/** Returns a local address of the image, once the phone has it. */
export function useTemplateImageUri(imageName: string): string | undefined {
  const { images } = useSessionScope().templateLibrary;
  const isLive = useIsLive();
  const { data, isError, refetch } = useQuery({
    queryKey: ['templateImage', imageName],
    queryFn: () => images.getImageUri(imageName),
    retry: 2,
  });
  const wasLiveRef = useRef(isLive);
  useEffect(() => {
    if (isError && isLive && !wasLiveRef.current) void refetch();
    wasLiveRef.current = isLive;
  }, [isError, isLive, refetch]);
  return data;
}

/** Deletes the template and its draft. A template that was never saved needs no connection. */
export function useDeleteTemplate(): Action<TemplateItem> {
  const { templates } = useServices();
  const drafts = useDraftStore();
  return useAction(async ({ id, saved }: TemplateItem) => {
    if (saved) await templates.deleteTemplate(id);
    drafts.discardDraft(id);
    drafts.dismissConflict(id);
    drafts.setState(({ recentSaves }) => ({ recentSaves: setEntry(recentSaves, id, null) }));
  });
}

/** A retry for the same booths repeats the request, so that no booth gets two deliveries. */
export function useSendTemplate(templateId: string): Action<string[]> {
  const { templates } = useServices();
  const attemptRef = useRef<{ sendId: string; boothKey: string } | null>(null);
  return useAction((boothIds: string[]) => {
    const boothKey = boothIds.join();
    if (attemptRef.current?.boothKey !== boothKey)
      attemptRef.current = { sendId: createRandomId(), boothKey };
    return templates.sendTemplate({ templateId, boothIds, sendId: attemptRef.current.sendId });
  });
}
