import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';

const SLIDE_DISTANCE = 16;

/** Fades and slides its content in on mount. Reanimated skips the animation when motion is reduced. */
export function SlideIn(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  return <Animated.View style={animatedStyle} {...viewProps} />;
}
