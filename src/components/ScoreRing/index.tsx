import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';

const RING_PROPS = { cx: 50, cy: 50, r: 45, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ScoreRingProps {
  percent: number;
  size: number;
}

export function ScoreRing({ percent, size }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontSize = size * (percent === 100 ? 0.23 : 0.26);
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(
      withTiming(percent / 100, { duration: ANIMATION_DURATION_MS }),
    );
  }, [progress, percent]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.percentCorrect', { percent })}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING_PROPS} stroke={colors.summaryTrack} />
        {percent > 0 && (
          <AnimatedCircle
            {...RING_PROPS}
            animatedProps={animatedProps}
            stroke={colors.accent}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.label]}>
        <AppText
          variant="title"
          color="onSummaryCard"
          maxFontSizeMultiplier={1}
          style={{ fontSize, lineHeight: fontSize * 1.1 }}
        >
          {t('common.percent', { percent })}
        </AppText>
        <AppText
          variant="caption"
          color="onSummaryCardMuted"
          maxFontSizeMultiplier={1}
        >
          {t('common.correctCaption')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'center' },
});
