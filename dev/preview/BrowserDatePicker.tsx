import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { toLocalDate } from '../../src/domain/localDate';
import type { DatePickerProps } from '../../src/services/appDependencies';

export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      required
      className="date-picker"
      type="date"
      aria-label={label}
      defaultValue={toLocalDate(value)}
      min={toLocalDate(minimumDate)}
      onChange={({ target }) =>
        target.validity.valid && onChange(parseISO(target.value))
      }
    />
  );
}
