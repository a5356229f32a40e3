import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, GUTTER } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

/** Holds a screen's main actions at its bottom edge, clear of the home bar. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom + 4, CARD_GAP) },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: 10,
    paddingTop: CARD_GAP,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
