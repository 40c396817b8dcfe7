import type { UploadStatus } from '@boothline/domain';

import type { ConfigCache } from '../config/configCache';
import type { AgentDependencies } from '../dependencies';
import type { Store, StoreDefinition } from '../storage/store';
import type { CaptureClock } from '../time/captureClock';
import type { ServerClock } from '../time/serverClock';
import type { ClipQueue } from './clipQueue';
import { FileJournal } from './fileJournal';
import { openClipQueue } from './openClipQueue';
import {
  OUTPUT_DIRECTORY_STORE,
  OutputDirectories,
  type OutputDirectory,
} from './outputDirectories';
import { PAIRING_PERIOD_STORE, PairingPeriods } from './pairingPeriods';
import { isInDirectory } from './photoNames';
import { PRINT_MARK_STORE, PrintMarks } from './printMarks';
import { UploadQueue } from './uploadQueue';

export interface UploadServices {
  uploadQueue: UploadQueue;
  outputDirectories: OutputDirectories;
  pairingPeriods: PairingPeriods;
  /** Null without `clipDirectory`. */
  clips: ClipQueue | null;
}

export interface UploadOverview extends UploadStatus {
  directories: OutputDirectory[];
  storedCount: number;
  noAlbumCount: number;
  unknownTimeCount: number;
  otherBoothCount: number;
}

interface UploadDependencies extends AgentDependencies {
  config: ConfigCache;
  serverClock: ServerClock;
  captureClock: CaptureClock;
  signal: AbortSignal;
}

export async function openUploadServices(
  dependencies: UploadDependencies,
  open: <Value extends object>(definition: StoreDefinition<Value>) => Promise<Store<Value>>,
): Promise<UploadServices> {
  const { activity, clipDirectory, signal } = dependencies;
  const pairingPeriods = new PairingPeriods(await open(PAIRING_PERIOD_STORE), dependencies);
  const journal = await FileJournal.open(dependencies);
  const queue = new UploadQueue(journal, { ...dependencies, pairingPeriods });
  const marks = new PrintMarks(await open(PRINT_MARK_STORE), {
    ...dependencies,
    queue,
    isWatchedPath: (filePath) => outputDirectories.containsPath(filePath),
  });
  const outputDirectories: OutputDirectories = new OutputDirectories(
    await open(OUTPUT_DIRECTORY_STORE),
    {
      hasPhoto: (filePath) => journal.getRecord(filePath) !== undefined,
      listPhotoPaths: (directory) =>
        journal
          .getRecords()
          .filter(({ filePath, clip }) => !clip && isInDirectory(filePath, directory))
          .map(({ filePath }) => filePath),
      observePhoto(filePath, version) {
        const record = queue.observePhoto(filePath, version);
        if (record) marks.applyPendingMark(record);
      },
      removePhoto: (filePath) => queue.removeFile(filePath),
    },
  );
  const unsubscribe = activity?.onEvent((event) => {
    if (event.type === 'print' && event.file) marks.markFile(event.file);
  });
  signal.addEventListener('abort', () => unsubscribe?.());

  const clips = clipDirectory
    ? await openClipQueue(clipDirectory, { ...dependencies, queue })
    : null;
  return { uploadQueue: queue, outputDirectories, pairingPeriods, clips };
}

export function getUploadOverview({
  uploadQueue,
  outputDirectories,
}: UploadServices): UploadOverview {
  return {
    ...uploadQueue.getStatus(),
    directories: outputDirectories.listDirectories(),
    storedCount: uploadQueue.getRecords('stored').size,
    noAlbumCount: uploadQueue.getRecords('noAlbum').size,
    unknownTimeCount: uploadQueue.getRecords('unknownTime').size,
    otherBoothCount: uploadQueue.getRecords('otherBooth').size,
  };
}
