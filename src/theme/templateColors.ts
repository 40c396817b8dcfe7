/** The editor's lines are drawn over the print, so they are the same in both themes. */
export const editorColors = { guide: '#ec4899', margin: '#94a3b8' };

/** The colours that the editor offers. Any other can be typed as a code. */
export const templateSwatches = {
  white: '#ffffff',
  ivory: '#fffaf0',
  blush: '#fdeeee',
  sage: '#e6efe4',
  gold: '#d9b56a',
  yellow: '#fde047',
  orange: '#f97316',
  red: '#c93a28',
  pink: '#d92672',
  violet: '#6d28d9',
  blue: '#2563eb',
  teal: '#17708a',
  green: '#24483a',
  brown: '#7c4a12',
  navy: '#0e1629',
  black: '#000000',
};
export type SwatchName = keyof typeof templateSwatches;
