import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { NewTestButton } from '../../components/NewTestButton';
import { ScoreOverview } from '../../components/ScoreOverview';
import { SummaryCard } from '../../components/SummaryCard';
import { computePercentCorrect } from '../../domain/accuracy';
import { MIN_RANKED_ANSWER_COUNT } from '../../domain/limits';
import type { Score } from '../../domain/progressTypes';
import { useRankRefresh } from '../../hooks/useRankRefresh';
import { useRankStore } from '../../hooks/useStores';
import type { ColorName } from '../../theme/colors';
import { formatNumber } from '../../utils/formatting';

interface MetricRowProps {
  label: string;
  value?: string;
  valueColor?: ColorName;
  suffix?: string;
}

function MetricRow({
  label,
  value,
  valueColor = 'onSummaryCard',
  suffix,
}: MetricRowProps): ReactElement {
  return (
    <View
      accessible
      aria-label={[label, value, suffix].filter(Boolean).join(' ')}
      style={styles.row}
    >
      <AppText variant="caption" color="onSummaryCardMuted">
        {label}
      </AppText>
      <AppText
        variant="caption"
        color="onSummaryCardMuted"
        align="right"
        style={styles.value}
      >
        <AppText variant="heading" color={valueColor}>
          {value}
        </AppText>
        {suffix && ` ${suffix}`}
      </AppText>
    </View>
  );
}

function RankRow({ answeredCount }: { answeredCount: number }): ReactElement {
  const { t } = useTranslation();
  const percentile = useRankStore(state => state.rank?.percentile ?? null);
  const remainingCount = MIN_RANKED_ANSWER_COUNT - answeredCount;
  useRankRefresh(remainingCount <= 0 && percentile === null);

  if (remainingCount > 0) {
    return (
      <MetricRow
        label={t('home.rank')}
        suffix={t('home.rankLocked', { count: remainingCount })}
      />
    );
  }
  if (percentile === null) {
    return <MetricRow label={t('home.rank')} suffix={t('home.rankPending')} />;
  }
  return (
    <MetricRow
      label={t('home.rank')}
      value={t('rank.position', { count: percentile, ordinal: true })}
      valueColor="accent"
      suffix={t('rank.percentile')}
    />
  );
}

interface OverviewCardProps {
  overall: Score;
  seenCount: number;
  questionCount: number;
}

export function OverviewCard({
  overall,
  seenCount,
  questionCount,
}: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SummaryCard>
      <ScoreOverview percent={computePercentCorrect(overall)}>
        <MetricRow
          label={t('home.answered')}
          value={formatNumber(overall.answered)}
        />
        <MetricRow
          label={t('home.seen')}
          value={formatNumber(seenCount)}
          suffix={t('home.ofTotal', { total: questionCount })}
        />
        <RankRow answeredCount={overall.answered} />
      </ScoreOverview>
      <NewTestButton variant="accent" />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { flex: 1 },
});
