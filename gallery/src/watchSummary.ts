import type { AlbumSummary } from '@boothline/domain/src/publicAlbum';

import { fetchSummary } from './albumApi';

const LIVE_INTERVAL_MS = 15_000;
/** Also the longest time for which a visible page outlasts its link. */
const IDLE_INTERVAL_MS = 4 * 60_000;

/** Polls while the page is visible, and at once when it becomes visible or comes online. */
export function watchSummary(
  initialSummary: AlbumSummary,
  onSummary: (summary: AlbumSummary) => void,
): void {
  let { isLive } = initialSummary;
  let timer: ReturnType<typeof setTimeout>;

  function schedulePoll(): void {
    clearTimeout(timer);
    timer = setTimeout(pollSummary, isLive ? LIVE_INTERVAL_MS : IDLE_INTERVAL_MS);
  }

  async function pollSummary(): Promise<void> {
    if (document.hidden) return;
    // After a failure the page keeps what it has, and the next poll tries again.
    const summary = await fetchSummary().catch(() => null);
    if (summary) {
      isLive = summary.isLive;
      onSummary(summary);
    }
    schedulePoll();
  }

  document.addEventListener('visibilitychange', pollSummary);
  addEventListener('online', pollSummary);
  schedulePoll();
}
