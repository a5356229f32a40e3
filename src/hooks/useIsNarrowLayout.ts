import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 350;

/** True when the window is too narrow, at the current text size, for two columns of text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
