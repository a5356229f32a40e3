import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-chart-kit/v2';
import type { Chart } from '../../domain/contentTypes';
import { useChartTheme } from '../../hooks/useChartTheme';
import { useTheme } from '../../theme/theme';
import { formatNumber } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { LegendItem } from './Legend';

const DIAMETER = 150;

export function CirclePlot({ chart }: { chart: Chart }): ReactElement {
  const { colors, chartColors } = useTheme();
  const chartTheme = useChartTheme();
  const slices = chart.categories.map((label, index) => ({
    label,
    value: chart.series[0]?.values[index] ?? 0,
  }));

  return (
    <Columns minColumnWidth={DIAMETER}>
      <View style={styles.circle}>
        <PieChart
          data={slices}
          valueKey="value"
          labelKey="label"
          colors={chartColors}
          width={DIAMETER}
          height={DIAMETER}
          theme={chartTheme}
          legend={false}
          sliceSeparator={{ visible: true, color: colors.card, width: 2 }}
        />
      </View>
      <View style={styles.values}>
        {slices.map(({ label, value }, index) => (
          <View key={label} style={styles.valueRow}>
            <LegendItem label={label} colorIndex={index} />
            <AppText variant="smallLabel">{formatNumber(value)}</AppText>
          </View>
        ))}
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  circle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  values: { flexGrow: 1, justifyContent: 'center', gap: 6 },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
