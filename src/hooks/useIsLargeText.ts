import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { useFontScale } from './useFontScale';

/** True when the system text size is so large that a row's text needs the row's whole width. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_COMPACT_FONT_SCALE;
}
