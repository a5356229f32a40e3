import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SlideIn } from '../../components/SlideIn';
import { listDailyAccuracy } from '../../domain/dailyAccuracy';
import { toLocalDate } from '../../domain/localDate';
import type { ProgressStats } from '../../domain/progressTypes';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { AccuracyChart, CHART_HEIGHT } from './AccuracyChart';

const DEFAULT_DAY_COUNT = 30;
/** null is the whole history. */
const DAY_COUNTS = [7, DEFAULT_DAY_COUNT, null];

export function AccuracyCard({
  stats,
}: {
  stats: ProgressStats;
}): ReactElement {
  const { t } = useTranslation();
  const today = toLocalDate(useCurrentTime());
  const [width, handleLayout] = useMeasuredWidth();
  const [dayCount, setDayCount] = useState<number | null>(DEFAULT_DAY_COUNT);
  const days = useMemo(
    () => listDailyAccuracy(stats, today, dayCount),
    [stats, today, dayCount],
  );
  const rangeOptions = DAY_COUNTS.map(count => ({
    value: count,
    label: count === null ? t('common.all') : t('plan.days', { count }),
  }));

  return (
    <Card style={styles.card}>
      <CardHeader title={t('statistics.accuracy')}>
        <View style={styles.range}>
          <SegmentedControl
            label={t('statistics.range')}
            options={rangeOptions}
            value={dayCount}
            onChange={setDayCount}
          />
        </View>
      </CardHeader>
      <View onLayout={handleLayout} style={styles.plot}>
        {days.length === 0 && (
          <AppText color="textMuted" align="center">
            {t('statistics.emptyRange')}
          </AppText>
        )}
        {days.length > 0 && width > 0 && (
          <SlideIn key={dayCount}>
            <AccuracyChart days={days} today={today} width={width} />
          </SlideIn>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 12, paddingBottom: 8 },
  range: { flexGrow: 1, flexShrink: 1 },
  plot: {
    height: CHART_HEIGHT,
    justifyContent: 'center',
    marginHorizontal: -8,
  },
});
