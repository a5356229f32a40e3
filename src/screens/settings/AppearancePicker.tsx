import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSave } from '../../hooks/useSave';
import { useDeviceSettingsStore } from '../../hooks/useStores';

const APPEARANCE_OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function AppearancePicker(): ReactElement {
  const { t } = useTranslation();
  const saveChange = useSave();
  const appearance = useDeviceSettingsStore(state => state.appearance);
  const updateSettings = useDeviceSettingsStore(state => state.updateSettings);
  return (
    <SegmentedControl
      label={t('settings.appearance')}
      options={APPEARANCE_OPTIONS.map(option => ({
        ...option,
        label: t(`settings.appearances.${option.value}`),
      }))}
      value={appearance}
      onChange={value =>
        saveChange(() => updateSettings({ appearance: value }))
      }
    />
  );
}
