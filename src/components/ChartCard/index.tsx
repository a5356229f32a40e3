import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chart } from '../../domain/contentTypes';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { BarPlot } from './BarPlot';
import { CirclePlot } from './CirclePlot';
import { Legend } from './Legend';
import { LinePlot } from './LinePlot';

const PLOTS = { bar: BarPlot, line: LinePlot, circle: CirclePlot };

function describeChart({ title, unit, categories, series }: Chart): string {
  const seriesDescriptions = series.map(
    ({ name, values }) =>
      `${name}: ${categories.map((category, index) => `${category}, ${values[index]}`).join('; ')}`,
  );
  return [title, unit, ...seriesDescriptions].join('. ');
}

/** A question's chart, with every value printed. */
export const ChartCard = memo(function ChartCardContent({
  chart,
}: {
  chart: Chart;
}) {
  const Plot = PLOTS[chart.type];
  return (
    <Card accessible role="img" aria-label={describeChart(chart)}>
      <View style={styles.heading}>
        <AppText variant="label">{chart.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {chart.unit}
        </AppText>
      </View>
      {chart.series.length > 1 && (
        <Legend labels={chart.series.map(series => series.name)} />
      )}
      <Plot chart={chart} />
    </Card>
  );
});

const styles = StyleSheet.create({ heading: { gap: 2 } });
