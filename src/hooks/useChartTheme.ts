import { useMemo } from 'react';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useTheme } from '../theme/theme';
import { fonts } from '../theme/typography';

export function useChartTheme(): CartesianChartTheme {
  const { colors, chartColors } = useTheme();
  return useMemo(
    () => ({
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.border,
      axis: colors.border,
      text: colors.text,
      mutedText: colors.textMuted,
      series: chartColors,
      typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
      tooltip: {
        background: colors.summaryCard,
        border: colors.summaryTrack,
        text: colors.onSummaryCard,
        mutedText: colors.onSummaryCardMuted,
      },
    }),
    [colors, chartColors],
  );
}
