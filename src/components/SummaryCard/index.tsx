import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

/** The navy card that carries a screen's headline figure. */
export function SummaryCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 18,
    padding: 20,
    overflow: 'hidden',
    borderRadius: radii.summaryCard,
    backgroundColor: colors.summaryCard,
  },
}));
