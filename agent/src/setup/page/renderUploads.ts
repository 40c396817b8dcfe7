import type { RefusalReason } from '@boothline/domain';

import type { DirectoryStatus } from '../../uploads/directoryScanner';
import type { UploadOverview } from '../../uploads/openUploadServices';
import { getElement, renderBadge, setText, setVisible, type Badge } from './dom';

const DIRECTORY_BADGES: Record<DirectoryStatus, Badge> = {
  scanning: ['Reading…', 'neutral'],
  watching: ['Watching', 'success'],
  missing: ['Not found yet', 'warning'],
  unreadable: ['Can’t be read', 'warning'],
};

const REFUSAL_TEXTS: Record<RefusalReason, string> = {
  tooLarge: 'Too large',
  tooManyPixels: 'Over 100 megapixels',
  truncated: 'Incomplete or damaged',
  mislabelled: 'Wrong file type',
};

const formatFileCount = (count: number): string =>
  `${count.toLocaleString('en')} ${count === 1 ? 'file' : 'files'}`;

function getUploadBadge({ waitingCount, directories }: UploadOverview): Badge {
  if (waitingCount > 0) return [`${waitingCount.toLocaleString('en')} waiting`, 'primary'];
  if (directories.length === 0) return ['Not set up', 'neutral'];
  const isWatching = directories.some(({ status }) => status === 'watching');
  return isWatching ? ['Nothing waiting', 'success'] : ['Looking…', 'neutral'];
}

function describeUploads(uploads: UploadOverview): string {
  const counts: [number, string][] = [
    [uploads.storedCount, 'uploaded.'],
    [uploads.noAlbumCount, 'kept on this PC, taken outside every event with an album.'],
    [uploads.unknownTimeCount, 'held until Boothline can tell the time of capture.'],
    [uploads.otherBoothCount, 'kept on this PC, taken while it was paired as another booth.'],
  ];
  const sentences = counts.flatMap(([count, text]) =>
    count > 0 ? `${formatFileCount(count)} ${text}` : [],
  );
  return sentences.join(' ') || 'Photos taken during an event go to its album within seconds.';
}

function createRow(text: string, detail: string, tone?: Badge[1]): HTMLElement {
  const row = document.createElement('li');
  row.appendChild(document.createElement('span')).textContent = text;
  const detailElement = row.appendChild(document.createElement('span'));
  detailElement.textContent = detail;
  if (tone) {
    detailElement.className = 'badge';
    detailElement.dataset.tone = tone;
  }
  return row;
}

/** Leaves an unchanged list alone, which keeps the text selection. */
function renderList(id: string, rows: HTMLElement[]): void {
  const list = getElement(id);
  const isUnchanged = list.textContent === rows.map((row) => row.textContent).join('');
  if (!isUnchanged) list.replaceChildren(...rows);
}

export function renderUploads(uploads: UploadOverview): void {
  const { directories, refusedCount, refusedFiles } = uploads;
  renderBadge('upload-state', getUploadBadge(uploads));
  setText('upload-summary', describeUploads(uploads));
  renderList(
    'directory-list',
    directories.map(({ path, status }) => createRow(path, ...DIRECTORY_BADGES[status])),
  );
  setVisible('refusal-warning', refusedCount > 0);
  setText(
    'refusal-title',
    `${formatFileCount(refusedCount)} can’t be uploaded and will stay on this PC`,
  );
  renderList(
    'refused-files',
    refusedFiles.map(({ fileName, reason }) => createRow(fileName, REFUSAL_TEXTS[reason])),
  );
}
