import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { getExportName, type MediaItem, type RemoteFile } from '../services/albums/mediaSharing';
import { playErrorHaptic, playSuccessHaptic } from '../services/haptics';

type ExportKind = 'save' | 'share';

export interface MediaExport {
  /** The export in progress, if any. */
  runningKind: ExportKind | null;
  /** How many items the current or latest export has added to the photo library. */
  savedCount: number;
  error: Error | null;
  /** After a failure, another call skips the items that were already saved. */
  saveItems(items: MediaItem[]): void;
  shareItem(item: MediaItem): void;
  reset(): void;
}

/** Saves or shares originals. It has no timeout, since a clip is large and a share sheet waits. */
export function useMediaExport(): MediaExport {
  const { albums, mediaSharing } = useServices();
  const [savedCount, setSavedCount] = useState(0);
  const savedKeys = useRef(new Set<string>());
  const isRunningRef = useRef(false);

  async function getRemoteFile(item: MediaItem): Promise<RemoteFile> {
    const url = await albums.getMediaUrl(item.key);
    return { url, fileName: getExportName(item), contentType: item.contentType };
  }

  async function saveAll(items: MediaItem[]): Promise<void> {
    for (const [index, item] of items.entries()) {
      if (!savedKeys.current.has(item.key)) {
        await mediaSharing.saveToLibrary(await getRemoteFile(item));
      }
      savedKeys.current.add(item.key);
      setSavedCount(index + 1);
    }
    savedKeys.current.clear();
    playSuccessHaptic();
  }

  const mutation = useMutation({
    mutationFn: ({ perform }: { kind: ExportKind; perform(): Promise<void> }) => perform(),
    onError: playErrorHaptic,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function startExport(kind: ExportKind, perform: () => Promise<void>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setSavedCount(0);
    mutation.mutate({ kind, perform });
  }

  return {
    runningKind: mutation.isPending ? mutation.variables.kind : null,
    savedCount,
    error: mutation.error,
    saveItems: (items) => startExport('save', () => saveAll(items)),
    shareItem: (item) =>
      startExport('share', async () => mediaSharing.shareFile(await getRemoteFile(item))),
    reset() {
      if (isRunningRef.current) return;
      setSavedCount(0);
      mutation.reset();
    },
  };
}
