const MAX_FONT_SIZE_VMIN = 13;
/** Above this size the text shrinks rather than break inside a word. */
const WORD_BREAK_FONT_SIZE_VMIN = 5;
const MIN_FONT_SIZE_VMIN = 0.5;
const SHRINK_FACTOR = 0.92;

/** Sets the largest font size at which `text` fits inside `box`. */
export function fitText(text: HTMLElement, box: HTMLElement): void {
  for (let size = MAX_FONT_SIZE_VMIN; size >= MIN_FONT_SIZE_VMIN; size *= SHRINK_FACTOR) {
    text.style.fontSize = `${size}vmin`;
    text.style.overflowWrap = size > WORD_BREAK_FONT_SIZE_VMIN ? 'normal' : 'anywhere';
    if (text.offsetHeight <= box.clientHeight && text.scrollWidth <= box.clientWidth) return;
  }
}
