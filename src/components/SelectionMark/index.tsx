import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../Icon';

export type MarkState = 'unpicked' | 'picked' | 'correct' | 'incorrect';

interface SelectionMarkProps {
  /** A circle marks one pick and a square marks several. */
  shape: 'circle' | 'square';
  state: MarkState;
}

export function SelectionMark({
  shape,
  state,
}: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], styles[state]]}>
      {state === 'picked' && shape === 'circle' && <View style={styles.dot} />}
      {state === 'picked' && shape === 'square' && (
        <Icon icon={Check} color="onPrimary" size={16} strokeWidth={3} />
      )}
      {state === 'correct' && (
        <Icon icon={Check} color="onStatus" size={16} strokeWidth={2.6} />
      )}
      {state === 'incorrect' && (
        <Icon icon={X} color="onStatus" size={16} strokeWidth={2.6} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radii.round },
  square: { borderRadius: 7 },
  unpicked: { borderWidth: 2, borderColor: colors.controlBorder },
  picked: { backgroundColor: colors.primary },
  correct: { backgroundColor: colors.success },
  incorrect: { backgroundColor: colors.danger },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.accentSoft,
  },
}));
