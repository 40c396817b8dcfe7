import { MINUTE_MS, SECOND_MS } from '@boothline/domain';

export const SAVE_RETRY_INTERVAL_MS = 15 * SECOND_MS;
const SAVE_TIMEOUT_MS = MINUTE_MS;

export interface RecordedClip {
  blob: Blob;
  durationMs: number;
  /** From `performance.now()`. */
  startedAt: number;
}

/** The latest attempt for each clip, unless it failed. */
const attempts = new WeakMap<RecordedClip, Promise<boolean>>();
const retryTimers = new WeakMap<RecordedClip, ReturnType<typeof setTimeout>>();

async function postClip({ blob, durationMs, startedAt }: RecordedClip): Promise<boolean> {
  const query = new URLSearchParams({
    durationSec: String(Math.max(1, Math.round(durationMs / SECOND_MS))),
    ageMs: String(Math.round(performance.now() - startedAt)),
  });
  const response = await fetch(`/api/clips?${query}`, {
    method: 'POST',
    body: blob,
    signal: AbortSignal.timeout(SAVE_TIMEOUT_MS),
  }).catch(() => null);
  return response?.ok ?? false;
}

async function attemptSave(clip: RecordedClip): Promise<boolean> {
  clearTimeout(retryTimers.get(clip));
  if (await postClip(clip)) return true;
  attempts.delete(clip);
  retryTimers.set(
    clip,
    setTimeout(() => void saveClip(clip), SAVE_RETRY_INTERVAL_MS),
  );
  return false;
}

/**
 * Returns whether the agent has `clip`, and never sends it twice. A failed save is repeated in the
 * background until it succeeds, also after the guest has left.
 */
export function saveClip(clip: RecordedClip): Promise<boolean> {
  const attempt = attempts.get(clip) ?? attemptSave(clip);
  attempts.set(clip, attempt);
  return attempt;
}
