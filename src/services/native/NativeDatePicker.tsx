import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../appDependencies';

/** Opens once, because the declarative component resets the dialog's selection on each render. */
function AndroidDateDialog({
  value,
  minimumDate,
  onChange,
  onClose,
}: DatePickerProps): null {
  const handleSelection = useEffectEvent((date: Date) => {
    onClose();
    onChange(date);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onDismiss: onClose,
      onValueChange: (_event, date) => handleSelection(date),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

/** A dialog on Android, and an inline calendar on iOS. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidDateDialog {...props} />;
  }
  return (
    <DateTimePicker
      accessibilityLabel={props.label}
      mode="date"
      display="inline"
      value={props.value}
      minimumDate={props.minimumDate}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}
