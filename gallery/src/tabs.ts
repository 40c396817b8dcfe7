import { getElement } from './dom';

const PANEL_IDS = ['photos', 'clips'];

function selectTab(selectedId: string): void {
  for (const id of PANEL_IDS) {
    const tab = getElement(`${id}-tab`);
    tab.setAttribute('aria-selected', String(id === selectedId));
    tab.tabIndex = id === selectedId ? 0 : -1;
    getElement(id).hidden = id !== selectedId;
  }
}

export function mountTabs(): void {
  PANEL_IDS.forEach((id, index) => {
    const tab = getElement(`${id}-tab`);
    tab.addEventListener('click', () => selectTab(id));
    tab.addEventListener('keydown', ({ key }) => {
      if (key !== 'ArrowLeft' && key !== 'ArrowRight') return;
      const otherTab = getElement(`${PANEL_IDS[1 - index]}-tab`);
      otherTab.click();
      otherTab.focus();
    });
  });
  selectTab('photos');
}

/** An album without clips has no tabs. */
export function renderTabs(clipCount: number): void {
  getElement('tabs').hidden = clipCount === 0;
  if (clipCount === 0) selectTab('photos');
}
