import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CARD_GAP, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

const PULSE_DURATION_MS = 800;
const LINE_WIDTHS = [
  '45%',
  '100%',
  '60%',
  '100%',
  '35%',
  '100%',
  '50%',
  '100%',
] as const;

/** The outline of a dashboard, shown while its data downloads. */
export function Skeleton({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.stack}>
      <Card>
        <Animated.View style={[styles.overview, pulseStyle]}>
          <View style={styles.ring} />
          <View style={styles.details}>
            <View style={styles.line} />
            <View style={styles.line} />
            <View style={styles.line} />
          </View>
        </Animated.View>
        <AppText variant="smallLabel" color="textMuted" align="center">
          {label}
        </AppText>
      </Card>
      <Card>
        <Animated.View style={[styles.stack, pulseStyle]}>
          {LINE_WIDTHS.map((width, index) => (
            <View key={index} style={[styles.line, { width }]} />
          ))}
        </Animated.View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stack: { gap: CARD_GAP },
  overview: { flexDirection: 'row', alignItems: 'center', gap: 20, padding: 4 },
  ring: {
    width: 108,
    height: 108,
    borderRadius: radii.round,
    borderWidth: 11,
    borderColor: colors.progressTrack,
  },
  details: { flex: 1, gap: 18 },
  line: {
    height: 14,
    borderRadius: radii.round,
    backgroundColor: colors.progressTrack,
  },
}));
