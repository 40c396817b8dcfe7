import type { ClipContentType, ClipKind } from '@boothline/domain';

export interface FinishedClip {
  /** A path from `createDraftPath`, whose file is complete and closed. */
  filePath: string;
  kind: ClipKind;
  contentType: ClipContentType;
  durationSec: number;
  /** The start of the recording, on `monotonicClock`. The queue converts it to server time. */
  startedAt: number;
}

/** The recorder's side of the upload queue. */
export interface ClipQueue {
  /**
   * Returns an unused path in the agent's state directory. The caller writes the file, and deletes
   * it to discard it. Drafts are deleted when the agent starts.
   */
  createDraftPath(): string;
  /**
   * Moves the draft into the queue. Once this resolves, the clip survives a kill and a power cut.
   * If it rejects, the draft is unchanged and the call can be repeated.
   */
  keepClip(clip: FinishedClip): Promise<void>;
}
