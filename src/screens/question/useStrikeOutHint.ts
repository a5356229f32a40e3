import { useSave } from '../../hooks/useSave';
import { useDeviceSettingsStore } from '../../hooks/useStores';

export function useStrikeOutHint(): {
  isHintVisible: boolean;
  dismissHint: () => void;
} {
  const saveChange = useSave();
  const hasSeenHint = useDeviceSettingsStore(
    state => state.hasSeenStrikeOutHint,
  );
  const updateSettings = useDeviceSettingsStore(state => state.updateSettings);

  function dismissHint(): void {
    if (!hasSeenHint) {
      saveChange(() => updateSettings({ hasSeenStrikeOutHint: true }));
    }
  }

  return { isHintVisible: !hasSeenHint, dismissHint };
}
