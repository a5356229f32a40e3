import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import type { ColorName } from '../../theme/colors';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** `Bar` spans only the filled part of the track, which gives the fill a rounded end. It grows in on mount. */
export function ProgressBar({
  progress,
  color = 'accent',
  trackColor = 'progressTrack',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const [isFilled, setIsFilled] = useState(useReducedMotion());
  useEffect(() => setIsFilled(true), []);

  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View style={{ width: `${progress * 100}%` }}>
        <Bar
          progress={isFilled ? 1 : 0}
          useNativeDriver
          animationType="timing"
          animationConfig={{ duration: ANIMATION_DURATION_MS }}
          width={null}
          height={BAR_HEIGHT}
          borderRadius={BAR_HEIGHT / 2}
          borderWidth={0}
          color={colors[color]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
});
