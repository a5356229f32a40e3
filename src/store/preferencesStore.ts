import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Preferences } from '../domain/progressTypes';
import { validatePreferences } from '../domain/studyPlan';
import type { UserRepository } from '../services/storage/UserRepository';

export interface PreferencesState {
  preferences: Preferences;
  savePreferences: (preferences: Preferences) => Promise<void>;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export function createPreferencesStore(
  repository: UserRepository,
): PreferencesStore {
  const store = createStore<PreferencesState>()(() => ({
    preferences: repository.values.preferences,
    async savePreferences(preferences) {
      validatePreferences(preferences);
      await repository.update(() => ({
        values: { preferences },
        queuedWrites: [{ type: 'preferences', preferences }],
      }));
    },
  }));

  repository.addChangeListener(({ values }) => {
    if (values?.preferences) {
      store.setState({ preferences: values.preferences });
    }
  });
  return store;
}
