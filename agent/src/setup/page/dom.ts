export type Badge = [text: string, tone: 'neutral' | 'primary' | 'success' | 'warning'];

export function getElement<Element extends HTMLElement = HTMLElement>(id: string): Element {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id ${id}`);
  return element as Element;
}

/** Leaves unchanged text alone, so that a screen reader does not announce it again. */
export function setText(id: string, text: string): void {
  const element = getElement(id);
  if (element.textContent !== text) element.textContent = text;
}

export function setVisible(id: string, isVisible: boolean): void {
  getElement(id).hidden = !isVisible;
}

export function renderBadge(id: string, [text, tone]: Badge): void {
  setText(id, text);
  getElement(id).dataset.tone = tone;
}
