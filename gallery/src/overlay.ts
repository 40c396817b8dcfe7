import { createButton, createElement, createIcon } from './dom';

/**
 * Adds a history entry, so that the back button calls `close` and stays on the album. Call the
 * returned function when the overlay has closed for any reason.
 */
export function addHistoryEntry(close: () => void): () => void {
  let hasEntry = true;
  function handlePopState(): void {
    hasEntry = false;
    close();
  }
  history.pushState(null, '');
  addEventListener('popstate', handlePopState, { once: true });
  return () => {
    removeEventListener('popstate', handlePopState);
    if (hasEntry) history.back();
    hasEntry = false;
  };
}

export interface Dialog {
  element: HTMLDialogElement;
  open(): void;
}

/** A modal dialog that its button, Escape, the backdrop and the back button all close. */
export function createDialog(className: string, title: string, ...content: Node[]): Dialog {
  const close = (): void => element.close();
  const header = createElement(
    'div',
    { class: 'dialog-header' },
    createElement('h2', {}, title),
    createButton({ class: 'icon-button', 'aria-label': 'Close' }, close, createIcon('close')),
  );
  const element: HTMLDialogElement = createElement(
    'dialog',
    { class: className, 'aria-label': title },
    createElement('div', { class: 'dialog-content' }, header, ...content),
  );
  element.addEventListener('click', ({ target }) => target === element && close());
  document.body.append(element);
  return {
    element,
    open() {
      element.addEventListener('close', addHistoryEntry(close), { once: true });
      element.showModal();
    },
  };
}
