import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccuracyBar } from '../../components/AccuracyBar';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PaceCard } from '../../components/PaceCard';
import { ScoreOverview } from '../../components/ScoreOverview';
import { SummaryCard } from '../../components/SummaryCard';
import { computePercentCorrect } from '../../domain/accuracy';
import { compareWithAverage } from '../../domain/compareWithAverage';
import { computePace } from '../../domain/pace';
import type { Score, TestSession } from '../../domain/progressTypes';
import { summarizeSession } from '../../domain/sessionSummary';
import { computeStats } from '../../domain/StatsAccumulator';
import { useContentStore, useProgressStore } from '../../hooks/useStores';
import { formatDuration } from '../../utils/formatting';

const MS_PER_MINUTE = 60_000;

function AverageComparison({ score }: { score: Score }): ReactElement | null {
  const { t } = useTranslation();
  const difference = useProgressStore(state =>
    compareWithAverage(score, state.stats.overall),
  );
  if (difference === null) {
    return null;
  }
  const color = difference > 0 ? 'accent' : 'onSummaryCardMuted';
  return (
    <View style={styles.comparison}>
      {difference !== 0 && (
        <Icon
          icon={difference > 0 ? TrendingUp : TrendingDown}
          color={color}
          size={16}
        />
      )}
      <AppText variant="smallLabel" color={color} style={styles.comparisonText}>
        {difference === 0
          ? t('results.atAverage')
          : t(
              difference > 0 ? 'results.aboveAverage' : 'results.belowAverage',
              { count: Math.abs(difference) },
            )}
      </AppText>
    </View>
  );
}

export function ResultsSummary({
  session,
}: {
  session: TestSession;
}): ReactElement {
  const { t } = useTranslation();
  const catalog = useContentStore(state => state.catalog);
  const { overall, subjectScores, totalDurationMs, averageDurationMs } =
    summarizeSession(session, catalog);

  return (
    <>
      <SummaryCard>
        <ScoreOverview percent={computePercentCorrect(overall)}>
          <AppText role="heading" variant="title" color="onSummaryCard">
            {t('common.score', { ...overall })}
          </AppText>
          {totalDurationMs !== null && averageDurationMs !== null && (
            <AppText variant="caption" color="onSummaryCardMuted">
              {t('results.duration', {
                minutes: Math.max(
                  1,
                  Math.round(totalDurationMs / MS_PER_MINUTE),
                ),
                average: formatDuration(averageDurationMs),
              })}
            </AppText>
          )}
          <AverageComparison score={overall} />
        </ScoreOverview>
      </SummaryCard>
      <Card style={styles.subjects}>
        {subjectScores.map(({ subject, score }) => (
          <AccuracyBar key={subject.id} label={subject.name} score={score} />
        ))}
      </Card>
      <PaceCard
        paces={computePace(computeStats([session], catalog), catalog)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  comparisonText: { flex: 1 },
  subjects: { gap: 0, paddingVertical: 10 },
});
