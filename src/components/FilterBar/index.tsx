import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../theme/metrics';
import { Chip } from '../Chip';
import type { SingleSelectProps } from '../SegmentedControl';

/** Exclusive filters in a row that scrolls sideways. */
export function FilterBar<Value>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 8,
  },
});
