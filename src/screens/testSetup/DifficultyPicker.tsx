import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DIFFICULTY_BANDS, type DifficultyBand } from '../../domain/difficulty';

interface DifficultyPickerProps {
  value: DifficultyBand | undefined;
  onChange: (band: DifficultyBand | undefined) => void;
}

export function DifficultyPicker({
  value,
  onChange,
}: DifficultyPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = [undefined, ...DIFFICULTY_BANDS].map(band => ({
    value: band,
    label: t(`difficulty.${band ?? 'any'}`),
  }));
  return (
    <Card>
      <CardHeader title={t('difficulty.title')} />
      <SegmentedControl
        label={t('difficulty.title')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
