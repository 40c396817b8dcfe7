import { createButton, createElement, createIcon } from '../dom';
import { formatCount, formatSize } from '../format';
import type { DownloadSession } from './downloadSession';
import type { DownloadPart } from './planParts';

export interface DownloadView {
  elements: HTMLElement[];
  render(): void;
}

function describeContents(parts: DownloadPart[]): string {
  const files = parts.flatMap((part) => part.files);
  const photoCount = files.filter(({ collection }) => collection === 'photos').length;
  const clipCount = files.length - photoCount;
  return [
    photoCount > 0 && formatCount(photoCount, 'photo'),
    clipCount > 0 && formatCount(clipCount, 'message'),
    formatSize(parts.reduce((sum, part) => sum + part.byteCount, 0)),
  ]
    .filter(Boolean)
    .join(' · ');
}

function createPartRow(session: DownloadSession, part: DownloadPart, index: number): DownloadView {
  const title = session.parts.length > 1 ? `Part ${index + 1}` : part.name;
  const contents = describeContents([part]);
  const details = createElement('small');
  const progress = createElement('progress', { max: '100', 'aria-label': `${title} progress` });
  const button = createButton(
    { class: 'part' },
    () => session.downloadPart(part),
    createElement('span', { class: 'part-text' }, title, details, progress),
    createElement('span', { class: 'part-icon' }, createIcon('download'), createIcon('checkmark')),
  );
  return {
    elements: [createElement('li', {}, button)],
    render() {
      const isActive = session.activePart === part;
      const isSaved = session.savedParts.has(part) && !isActive;
      const state = isActive ? `${session.progressPct}%` : isSaved && 'Downloaded';
      details.textContent = state ? `${state} · ${contents}` : contents;
      progress.hidden = !isActive;
      progress.value = session.progressPct;
      button.disabled = session.activePart !== null;
      button.classList.toggle('saved', isSaved);
      button.classList.toggle('active', isActive);
      if (isActive) button.scrollIntoView({ block: 'nearest' });
    },
  };
}

function getMessage({
  parts,
  activePart,
  failedPart,
  savedParts,
  deletedCount,
}: DownloadSession): string {
  if (activePart) return 'Keep this page open until the download finishes.';
  if (failedPart)
    return 'The download stopped. Check your connection, and it will pick up where it left off.';
  if (deletedCount > 0)
    return `Left out ${formatCount(deletedCount, 'file')} no longer in the album.`;
  if (savedParts.size === parts.length) return 'All done. Look in your Downloads folder.';
  return parts.length > 1
    ? `This album comes in ${parts.length} parts, so that your device can handle it.`
    : 'Every original at full quality, in one download.';
}

/** The main button stays one element through every state, so that it keeps the focus. */
export function createDownloadView(session: DownloadSession, close: () => void): DownloadView {
  const { parts, savedParts } = session;
  const rows = parts.map((part, index) => createPartRow(session, part, index));
  const message = createElement('p', { class: 'download-message', role: 'status' });

  function getMainAction(): [label: string, run: () => void] {
    if (session.activePart) return ['Cancel', () => session.cancel()];
    const part = session.failedPart ?? parts.find((candidate) => !savedParts.has(candidate));
    if (!part) return ['Done', close];
    const position = parts.length > 1 ? ` part ${parts.indexOf(part) + 1} of ${parts.length}` : '';
    const label = session.failedPart ? 'Try again' : `Download${position}`;
    return [label, () => session.downloadPart(part)];
  }

  const mainButton = createButton({ class: 'button' }, () => getMainAction()[1]());
  return {
    elements: [
      createElement(
        'p',
        { class: 'download-total' },
        parts.length > 1 ? describeContents(parts) : '',
      ),
      createElement('ul', { class: 'parts' }, ...rows.flatMap((row) => row.elements)),
      message,
      mainButton,
    ],
    render() {
      for (const row of rows) row.render();
      const text = getMessage(session);
      // Assigning the same text would make a screen reader repeat it at each percent.
      if (message.textContent !== text) message.textContent = text;
      message.classList.toggle('failed', session.failedPart !== null);
      mainButton.textContent = getMainAction()[0];
      mainButton.classList.toggle('primary', session.activePart === null);
    },
  };
}
