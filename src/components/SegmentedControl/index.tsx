import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../Chip';

export interface SingleSelectProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few exclusive options that fill the width, and wrap at large text sizes. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  segment: { flexGrow: 1, paddingHorizontal: 10 },
});
