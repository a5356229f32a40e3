import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';

export function Badge({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="badge" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.accentSoft,
  },
}));
