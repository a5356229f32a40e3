import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { SummaryCard } from '../../components/SummaryCard';
import { TextButton } from '../../components/TextButton';
import {
  MIN_RANKED_ANSWER_COUNT,
  MIN_RELIABLE_PEER_COUNT,
} from '../../domain/limits';
import { useRankRefresh } from '../../hooks/useRankRefresh';
import { useNetworkStore, useRankStore } from '../../hooks/useStores';
import { brandColors } from '../../theme/colors';
import { formatLongDate } from '../../utils/formatting';

const QUARTILE_STARTS = [0, 25, 50, 75];
const QUARTILE_SIZE = 25;

function Caption({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="onSummaryCardMuted">
      {children}
    </AppText>
  );
}

function Headline({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="subtitle" color="onSummaryCard">
      {children}
    </AppText>
  );
}

function LockedRank({
  answeredCount,
}: {
  answeredCount: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Headline>
        {t('rank.locked', { count: MIN_RANKED_ANSWER_COUNT - answeredCount })}
      </Headline>
      <ProgressBar
        progress={answeredCount / MIN_RANKED_ANSWER_COUNT}
        trackColor="summaryTrack"
      />
      <Caption>
        {t('rank.threshold', { count: MIN_RANKED_ANSWER_COUNT })}
      </Caption>
    </>
  );
}

const Percentile = memo(function PercentileContent({
  percentile,
  peerCount,
}: {
  percentile: number;
  peerCount: number;
}) {
  const { t } = useTranslation();
  return (
    <>
      <View accessible style={styles.values}>
        <AppText variant="display" color="accent" maxFontSizeMultiplier={1.5}>
          {t('rank.position', { count: percentile, ordinal: true })}{' '}
          <AppText variant="button" color="onSummaryCard">
            {t('rank.percentile')}
          </AppText>
        </AppText>
        <Caption>{t('rank.peerCount', { count: peerCount })}</Caption>
      </View>
      <View style={styles.quartiles}>
        {QUARTILE_STARTS.map(start => (
          <View key={start} style={styles.quartile}>
            <ProgressBar
              progress={Math.min(
                1,
                Math.max(0, (percentile - start) / QUARTILE_SIZE),
              )}
              trackColor="summaryTrack"
            />
          </View>
        ))}
      </View>
      {peerCount < MIN_RELIABLE_PEER_COUNT && (
        <Caption>{t('rank.fewPeers')}</Caption>
      )}
    </>
  );
});

export function RankCard({
  answeredCount,
}: {
  answeredCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const rank = useRankStore(state => state.rank);
  const isOnline = useNetworkStore(state => state.isOnline);
  const isLocked = answeredCount < MIN_RANKED_ANSWER_COUNT;
  const { isFetching, isPending, isError, refetch } = useRankRefresh(!isLocked);

  function renderRank(): ReactElement {
    if (isLocked) {
      return <LockedRank answeredCount={answeredCount} />;
    }
    if (rank && rank.percentile !== null) {
      return (
        <>
          <Percentile percentile={rank.percentile} peerCount={rank.peerCount} />
          {(isError || !isOnline) && (
            <Caption>
              {t('rank.cachedOn', { date: formatLongDate(rank.computedAt) })}
            </Caption>
          )}
        </>
      );
    }
    if (isFetching || isPending) {
      return <Headline>{t('rank.loading')}</Headline>;
    }
    return (
      <>
        <Headline>{t('rank.unavailable')}</Headline>
        <TextButton
          label={t('common.tryAgain')}
          color="accent"
          onPress={() => refetch()}
          style={styles.retry}
        />
      </>
    );
  }

  return (
    <SummaryCard style={styles.card}>
      <View style={styles.header}>
        <Caption>{t('rank.title')}</Caption>
        {isLocked && <Icon icon={Lock} color="onSummaryCardMuted" size={16} />}
        {isFetching && (
          <ActivityIndicator
            aria-label={t('rank.loading')}
            color={brandColors.gold}
          />
        )}
      </View>
      {renderRank()}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: {
    minHeight: 20,
    marginBottom: -6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  values: { gap: 2 },
  quartiles: { flexDirection: 'row', gap: 4 },
  quartile: { flex: 1 },
  retry: { alignSelf: 'flex-start', marginVertical: -10 },
});
