import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { toLocalDate } from '../../domain/localDate';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDependencies } from '../../hooks/useDependencies';
import { formatLongDate } from '../../utils/formatting';

interface ExamDateFieldProps {
  value: string | null;
  onChange: (examDate: string | null) => void;
}

export function ExamDateField({
  value,
  onChange,
}: ExamDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDependencies();
  const today = toLocalDate(useCurrentTime());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <ListRow
        icon={CalendarDays}
        title={t('plan.examDate')}
        subtitle={value === null ? t('plan.notSet') : formatLongDate(value)}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(!isPickerOpen);
        }}
      />
      {isPickerOpen && (
        <DatePicker
          label={t('plan.examDate')}
          value={parseISO(value !== null && value > today ? value : today)}
          minimumDate={parseISO(today)}
          onChange={date => onChange(toLocalDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {value !== null && (
        <>
          <Divider />
          <TextButton
            color="danger"
            label={t('plan.removeDate')}
            onPress={() => {
              setIsPickerOpen(false);
              onChange(null);
            }}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 } });
