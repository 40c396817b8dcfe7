import { useWindowDimensions } from 'react-native';

const SCREEN_MARGIN = 20;
const COLUMN_GAP = 12;

/** Returns the width of one of `columnCount` columns between the screen's margins. */
export function useColumnWidth(columnCount: number): number {
  const { width } = useWindowDimensions();
  return Math.floor((width - 2 * SCREEN_MARGIN - (columnCount - 1) * COLUMN_GAP) / columnCount);
}
