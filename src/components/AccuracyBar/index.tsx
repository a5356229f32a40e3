import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computePercentCorrect } from '../../domain/accuracy';
import type { Score } from '../../domain/progressTypes';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ColorName } from '../../theme/colors';
import { AccessibleRow } from '../AccessibleRow';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

const MIN_STRONG_PERCENT = 75;
const MIN_FAIR_PERCENT = 55;

function getAccuracyColor(percent: number): ColorName {
  if (percent >= MIN_STRONG_PERCENT) {
    return 'success';
  }
  return percent >= MIN_FAIR_PERCENT ? 'accent' : 'danger';
}

interface AccuracyBarProps {
  label: string;
  score: Score | undefined;
  /** Shown before the percent. Defaults to "7 of 8". */
  detail?: string;
  onPress?: () => void;
}

export function AccuracyBar({
  label,
  score = { answered: 0, correct: 0 },
  detail,
  onPress,
}: AccuracyBarProps): ReactElement {
  const { t } = useTranslation();
  const isSingleRow = !useIsLargeText();
  const isStarted = score.answered > 0;
  const percent = computePercentCorrect(score);
  const caption = isStarted
    ? (detail ?? t('common.score', { ...score }))
    : t('common.notStarted');

  return (
    <AccessibleRow onPress={onPress} style={styles.row}>
      <View style={isSingleRow && styles.labelRow}>
        <AppText
          variant="smallLabel"
          style={[styles.name, isSingleRow && styles.nameInRow]}
        >
          {label}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="caption" color="textMuted" style={styles.caption}>
            {caption}
          </AppText>
          {isStarted && (
            <AppText variant="smallLabel" align="right" style={styles.percent}>
              {t('common.percent', { percent })}
            </AppText>
          )}
        </View>
      </View>
      <ProgressBar progress={percent / 100} color={getAccuracyColor(percent)} />
    </AccessibleRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 7 },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  name: { fontSize: 14 },
  nameInRow: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  percent: { minWidth: 34 },
  caption: { flexShrink: 1 },
});
