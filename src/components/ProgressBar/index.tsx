import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import type { ColorName } from '../../theme/colors';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  progress,
  color = 'accent',
  trackColor = 'progressTrack',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  return (
    <View aria-hidden>
      <Bar
        {...animatedProgress}
        useNativeDriver
        animationType="timing"
        animationConfig={{ duration: ANIMATION_DURATION_MS }}
        width={null}
        height={8}
        borderRadius={4}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
      />
    </View>
  );
}
