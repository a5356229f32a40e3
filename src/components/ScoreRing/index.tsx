import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';

const MIN_DETAILS_WIDTH = 110;

interface ScoreRingProps {
  percent: number;
  size: number;
}

export function ScoreRing({ percent, size }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const animatedProgress = useAnimatedProgress(percent / 100);
  const fontSize = size * (percent === 100 ? 0.23 : 0.26);

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.percentCorrect', { percent })}
    >
      <Circle
        {...animatedProgress}
        size={size}
        thickness={size / 10}
        strokeCap={percent > 0 ? 'round' : 'butt'}
        borderWidth={0}
        fill="transparent"
        color={colors.accent}
        unfilledColor={colors.summaryTrack}
      />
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

/** A score ring with its details beside it, or below it at large text sizes. */
export function ScoreOverview({
  percent,
  children,
}: {
  percent: number;
  children: ReactNode;
}): ReactElement {
  const flexBasis = MIN_DETAILS_WIDTH * useFontScale();
  return (
    <View style={styles.overview}>
      <ScoreRing percent={percent} size={useIsNarrowLayout() ? 92 : 112} />
      <View style={[styles.details, { flexBasis }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'center' },
  overview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 18,
  },
  details: { flexGrow: 1, flexShrink: 1, gap: 9 },
});
