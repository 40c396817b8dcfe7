import type { AlbumSummary, InitialAlbumData } from '@boothline/domain/src/publicAlbum';

import { renderCoverText } from './cover';
import { getElement } from './dom';
import { mountDownloadDialog } from './download/downloadDialog';
import { mountGuestbook } from './guestbook/guestbook';
import { mountPhotos } from './photos/photosPanel';
import { mountTabs, renderTabs } from './tabs';
import { watchSummary } from './watchSummary';

const initialData: InitialAlbumData = JSON.parse(getElement('album-data').textContent ?? '');

function renderSummary(summary: AlbumSummary): void {
  renderCoverText(summary);
  renderTabs(summary.clipCount);
  getElement('toolbar').hidden = summary.photoCount + summary.clipCount === 0;
}

// Closing the lightbox scrolls to its last photo, which a restored position would undo.
history.scrollRestoration = 'manual';

mountTabs();
renderSummary(initialData.summary);
const updatePhotos = mountPhotos(initialData);
const updateGuestbook = mountGuestbook(initialData.summary);
mountDownloadDialog(initialData.summary.fileNamePrefix);

watchSummary(initialData.summary, (summary) => {
  renderSummary(summary);
  updatePhotos(summary);
  updateGuestbook(summary);
});
