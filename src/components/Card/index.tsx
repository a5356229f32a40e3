import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_GAP, GUTTER, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Touchable } from '../Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...viewProps} />
  ) : (
    <View style={[styles.card, style]} {...viewProps} />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: CARD_GAP,
    padding: GUTTER,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
