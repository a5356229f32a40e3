import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../appDependencies';

/** An inline calendar on iOS. On Android, a dialog that closes with the first selection. */
export function NativeDatePicker({
  label,
  value,
  minimumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      value={value}
      minimumDate={minimumDate}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) {
          onClose();
        }
        onChange(date);
      }}
    />
  );
}
