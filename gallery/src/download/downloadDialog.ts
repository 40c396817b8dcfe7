import { createButton, createElement, getElement } from '../dom';
import { createSpinner } from '../listStatus';
import { createDialog } from '../overlay';
import { DownloadSession, listParts } from './downloadSession';
import { createDownloadView } from './downloadView';

const TITLE = 'Download all';

/** A download continues while the dialog is closed, and the toolbar's button shows its progress. */
export function mountDownloadDialog(namePrefix: string): void {
  const body = createElement('div', { class: 'download-body' });
  const dialog = createDialog('sheet', TITLE, body);
  let session: DownloadSession | null = null;
  let isListing = false;

  function showStatus(...content: Node[]): void {
    body.replaceChildren(
      createElement('div', { class: 'list-status', role: 'status' }, ...content),
    );
  }

  async function startSession(): Promise<void> {
    if (isListing) return;
    session?.releaseArchive();
    session = null;
    showStatus(createSpinner(), createElement('p', {}, 'Counting the photos…'));
    isListing = true;
    const parts = await listParts(namePrefix).catch(() => null);
    isListing = false;
    if (!parts) {
      return showStatus(
        createElement('p', {}, 'We couldn’t prepare the download. Check your connection.'),
        createButton({ class: 'button' }, startSession, 'Try again'),
      );
    }

    const newSession = new DownloadSession(parts, () => {
      view.render();
      const { activePart, progressPct, failedPart } = newSession;
      const idleLabel = failedPart ? 'Download stopped' : TITLE;
      const label = activePart ? `Downloading ${progressPct}%` : idleLabel;
      getElement('download-all-label').textContent = label;
    });
    const view = createDownloadView(newSession, () => dialog.element.close());
    session = newSession;
    body.replaceChildren(...view.elements);
    view.render();
  }

  /** An unfinished session keeps its list, so that no photo moves between its parts. */
  function isSessionUnfinished(): boolean {
    if (!session) return false;
    const { activePart, failedPart, savedParts, parts } = session;
    return (
      Boolean(activePart ?? failedPart) || (savedParts.size > 0 && savedParts.size < parts.length)
    );
  }

  getElement('download-all').addEventListener('click', () => {
    dialog.open();
    if (!isSessionUnfinished()) void startSession();
  });
}
