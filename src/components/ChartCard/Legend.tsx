import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';

export function LegendItem({
  label,
  colorIndex,
}: {
  label: string;
  colorIndex: number;
}): ReactElement {
  const { chartColors } = useTheme();
  return (
    <View style={styles.item}>
      <View
        style={[styles.swatch, { backgroundColor: chartColors[colorIndex] }]}
      />
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function Legend({ labels }: { labels: string[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {labels.map((label, index) => (
        <LegendItem key={label} label={label} colorIndex={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 7 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  label: { flexShrink: 1 },
});
