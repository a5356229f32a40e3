import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

type Appearance = 'system' | 'light' | 'dark';

export interface DeviceSettings {
  appearance: Appearance;
  isTimerHidden: boolean;
  hasSeenStrikeOutHint: boolean;
}

export interface DeviceSettingsState extends DeviceSettings {
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<DeviceSettings>) => Promise<void>;
}

export type DeviceSettingsStore = StoreApi<DeviceSettingsState>;

const SETTINGS_KEY = 'device/settings';
const DEFAULT_SETTINGS: DeviceSettings = {
  appearance: 'system',
  isTimerHidden: false,
  hasSeenStrikeOutHint: false,
};

export function createDeviceSettingsStore(
  database: LocalDatabase,
): DeviceSettingsStore {
  let storedSettings: Partial<DeviceSettings> = {};
  return createStore<DeviceSettingsState>()(set => ({
    ...DEFAULT_SETTINGS,

    loadSettings: () =>
      database.runExclusive(async transaction => {
        const values = await transaction.readValues(SETTINGS_KEY);
        storedSettings = values.get(SETTINGS_KEY) ?? {};
        set(storedSettings);
      }),

    updateSettings: changes =>
      database.runExclusive(async transaction => {
        const settings = { ...storedSettings, ...changes };
        await transaction.commit({ values: { [SETTINGS_KEY]: settings } });
        storedSettings = settings;
        set(settings);
      }),
  }));
}
