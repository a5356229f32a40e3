import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { SelectionMark } from '../SelectionMark';
import { Touchable } from '../Touchable';

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  label,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <SelectionMark
        shape={role === 'radio' ? 'circle' : 'square'}
        state={isSelected ? 'picked' : 'unpicked'}
      />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 13,
  },
  label: { flex: 1 },
});
