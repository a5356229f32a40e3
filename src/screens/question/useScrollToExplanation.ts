import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** How far down the viewport the explanation starts, which keeps the marked choices in view. */
const EXPLANATION_TOP_RATIO = 0.64;

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface ExplanationScroll {
  scrollViewProps: {
    ref: RefObject<ScrollView | null>;
    onLayout: LayoutHandler;
  };
  handleExplanationLayout: LayoutHandler;
}

/** Scrolls the explanation into view once, when it first appears. */
export function useScrollToExplanation(): ExplanationScroll {
  const ref = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const hasScrolled = useRef(false);
  const isMotionReduced = useReducedMotion();

  return {
    scrollViewProps: {
      ref,
      onLayout: event => {
        viewportHeight.current = event.nativeEvent.layout.height;
      },
    },
    handleExplanationLayout: event => {
      const y =
        event.nativeEvent.layout.y -
        viewportHeight.current * EXPLANATION_TOP_RATIO;
      if (!hasScrolled.current && y > 0) {
        ref.current?.scrollTo({ y, animated: !isMotionReduced });
      }
      hasScrolled.current = true;
    },
  };
}
