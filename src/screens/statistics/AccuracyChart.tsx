import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-chart-kit/v2';
import { computeAccuracyAxis } from '../../domain/accuracyAxis';
import type { DailyAccuracy } from '../../domain/dailyAccuracy';
import { toLocalDate } from '../../domain/localDate';
import { useChartTheme } from '../../hooks/useChartTheme';
import { useTheme } from '../../theme/theme';
import { formatShortDate } from '../../utils/formatting';

export const CHART_HEIGHT = 180;
const MAX_DOT_COUNT = 14;

interface AccuracyChartProps {
  days: DailyAccuracy[];
  today: string;
  width: number;
}

export const AccuracyChart = memo(function AccuracyLineChart({
  days,
  today,
  width,
}: AccuracyChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chartTheme = useChartTheme();

  return (
    <LineChart
      accessibilityLabel={t('statistics.chartSummary', {
        count: days.length,
        latest: days.at(-1)?.percent,
      })}
      data={days.map(({ localDate, percent }) => ({
        date: parseISO(localDate),
        percent,
      }))}
      xKey="date"
      series={[
        {
          yKey: 'percent',
          label: t('statistics.accuracy'),
          color: colors.primary,
          strokeWidth: 2.5,
          area: true,
          areaFill: {
            fromColor: colors.accent,
            toColor: colors.accent,
            fromOpacity: 0.5,
            toOpacity: 0,
          },
          dot: {
            visible: days.length <= MAX_DOT_COUNT,
            radius: 4.5,
            fill: colors.accent,
            stroke: colors.text,
            strokeWidth: 2,
          },
        },
      ]}
      width={width}
      height={CHART_HEIGHT}
      theme={chartTheme}
      legend={false}
      showHorizontalGridLines
      interaction="tap"
      tooltip
      labelStrategy="skip"
      labelMinGap={24}
      yDomain={computeAccuracyAxis(days.map(day => day.percent))}
      formatYLabel={percent =>
        t('common.percent', { percent: Math.round(percent) })
      }
      formatXLabel={date => {
        const localDate = toLocalDate(new Date(date));
        return localDate === today
          ? t('time.today')
          : formatShortDate(localDate);
      }}
    />
  );
});
