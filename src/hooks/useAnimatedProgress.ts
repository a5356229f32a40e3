import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Props that make a react-native-progress indicator grow from zero, unless motion is reduced. */
export function useAnimatedProgress(progress: number): {
  progress: number;
  animated: boolean;
} {
  const animated = !useReducedMotion();
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => setIsMounted(true), []);
  return { progress: animated && !isMounted ? 0 : progress, animated };
}
