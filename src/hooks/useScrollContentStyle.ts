import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, GUTTER, TAB_BAR_HEIGHT } from '../theme/metrics';

/** Gutters for a scrolling screen, with room at the end for the home bar and the floating tab bar. */
export function useScrollContentStyle(gap: number = CARD_GAP): ViewStyle {
  const insets = useSafeAreaInsets();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    gap,
    paddingTop: 4,
    paddingHorizontal: GUTTER,
    paddingBottom:
      insets.bottom + GUTTER + (isInsideTab ? TAB_BAR_HEIGHT + CARD_GAP : 0),
  };
}
