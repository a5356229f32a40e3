import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chart } from '../../domain/contentTypes';
import { useFontScale } from '../../hooks/useFontScale';
import { useTheme } from '../../theme/theme';
import { formatNumber } from '../../utils/formatting';
import { AppText } from '../AppText';

const VALUE_LABEL_PERCENT = 24;
const CHARACTER_WIDTH = 9;

/** Horizontal bars, which leave room on a phone for every category's name and value. */
export function BarPlot({ chart }: { chart: Chart }): ReactElement {
  const { chartColors } = useTheme();
  const fontScale = useFontScale();
  const maxBarPercent = 100 - VALUE_LABEL_PERCENT * fontScale;
  const categoryWidth =
    Math.max(...chart.categories.map(category => category.length)) *
    CHARACTER_WIDTH *
    fontScale;
  const maxValue =
    Math.max(...chart.series.flatMap(series => series.values)) || 1;

  return (
    <View style={styles.plot}>
      {chart.categories.map((category, categoryIndex) => (
        <View key={category} style={styles.row}>
          <AppText
            variant="caption"
            style={[styles.category, { width: categoryWidth }]}
          >
            {category}
          </AppText>
          <View style={styles.bars}>
            {chart.series.map(({ name, values }, seriesIndex) => {
              const value = values[categoryIndex] ?? 0;
              return (
                <View key={name} style={styles.row}>
                  <View
                    style={[
                      styles.bar,
                      {
                        width: `${(maxBarPercent * value) / maxValue}%`,
                        backgroundColor: chartColors[seriesIndex],
                      },
                    ]}
                  />
                  <AppText variant="badge">{formatNumber(value)}</AppText>
                </View>
              );
            })}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  category: { minWidth: 20, maxWidth: '40%' },
  bars: { flex: 1 },
  bar: { height: 13, borderTopRightRadius: 4, borderBottomRightRadius: 4 },
});
