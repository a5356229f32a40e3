import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  LineChart,
  type LineChartDotRenderProps,
} from 'react-native-chart-kit/v2';
import { Circle, G, Text as SvgText } from 'react-native-svg';
import type { Chart } from '../../domain/contentTypes';
import { useChartTheme } from '../../hooks/useChartTheme';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { semiBoldFace } from '../../theme/fontFaces';
import { useTheme } from '../../theme/theme';
import { formatNumber } from '../../utils/formatting';

const PLOT_HEIGHT = 230;
/** The share of the value range left free above and below the lines, for the value labels. */
const RANGE_PADDING_RATIO = 0.15;
/** Insets the plot so that the first point's label is not clipped. The library adds its own gap. */
const Y_AXIS_WIDTH = 1;

/** False where a line runs above the point: below another series, or at a single series' local minimum. */
function isLabelAbove(
  { series }: Chart,
  dataIndex: number,
  value: number,
): boolean {
  if (series.length > 1) {
    return series.every(({ values }) => Number(values[dataIndex]) <= value);
  }
  return series
    .flatMap(({ values }) => [values[dataIndex - 1], values[dataIndex + 1]])
    .some(
      adjacentValue => adjacentValue !== undefined && adjacentValue <= value,
    );
}

export function LinePlot({ chart }: { chart: Chart }): ReactElement {
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const [width, handleLayout] = useMeasuredWidth();

  const rows = chart.categories.map(
    (category, index): Record<string, unknown> => ({
      ...Object.fromEntries(
        chart.series.map((series, seriesIndex) => [
          seriesIndex,
          series.values[index],
        ]),
      ),
      category,
    }),
  );
  const values = chart.series.flatMap(series => series.values);
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const padding = (maxValue - minValue || 1) * RANGE_PADDING_RATIO;

  function renderLabelledDot({
    x,
    y,
    value,
    color,
    dataIndex,
    seriesKey,
  }: LineChartDotRenderProps): ReactElement {
    const label = formatNumber(Number(value));
    const labelProps = {
      x,
      y: isLabelAbove(chart, dataIndex, Number(value)) ? y - 9 : y + 18,
      ...semiBoldFace,
      fontSize: 12,
      textAnchor: 'middle',
    } as const;
    return (
      <G key={`${seriesKey}-${dataIndex}`}>
        <Circle cx={x} cy={y} r={4} fill={color} />
        <SvgText
          {...labelProps}
          stroke={colors.card}
          strokeWidth={4}
          strokeLinejoin="round"
        >
          {label}
        </SvgText>
        <SvgText {...labelProps} fill={colors.text}>
          {label}
        </SvgText>
      </G>
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.plot}>
      {width > 0 && (
        <LineChart
          data={rows}
          xKey="category"
          series={chart.series.map((_series, seriesIndex) => ({
            yKey: String(seriesIndex),
            strokeWidth: 2.5,
          }))}
          width={width}
          height={PLOT_HEIGHT}
          theme={chartTheme}
          legend={false}
          labelStrategy="show"
          showHorizontalGridLines
          yDomain={[minValue - padding, maxValue + padding]}
          // Every point has its own label, so the axis needs none.
          formatYLabel={() => ''}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          renderDot={renderLabelledDot}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT } });
