import { useContext } from 'react';
import { useStore } from 'zustand';
import type { AppStores } from '../store/appStores';
import type { AuthState } from '../store/authStore';
import type { ContentState } from '../store/contentStore';
import type { DeviceSettingsState } from '../store/deviceSettingsStore';
import type { FavouritesState } from '../store/favouritesStore';
import type { NetworkState } from '../store/networkStore';
import type { NoticeState } from '../store/noticeStore';
import type { PreferencesState } from '../store/preferencesStore';
import type { ProgressState } from '../store/progressStore';
import type { RankState } from '../store/rankStore';
import type { ReportsState } from '../store/reportsStore';
import type { SyncState } from '../store/syncStore';
import { AppStoresContext, UserStoresContext } from '../store/StoresContext';
import type { UserStores } from '../store/userStores';

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (stores === null) {
    throw new Error('useAppStores requires a provider of AppStoresContext');
  }
  return stores;
}

export function useUserStores(): UserStores {
  const stores = useContext(UserStoresContext);
  if (stores === null) {
    throw new Error('useUserStores requires a provider of UserStoresContext');
  }
  return stores;
}

export function useAuthStore<T>(selector: (state: AuthState) => T): T {
  return useStore(useAppStores().authStore, selector);
}

export function useContentStore<T>(selector: (state: ContentState) => T): T {
  return useStore(useAppStores().contentStore, selector);
}

export function useDeviceSettingsStore<T>(
  selector: (state: DeviceSettingsState) => T,
): T {
  return useStore(useAppStores().deviceSettingsStore, selector);
}

export function useNetworkStore<T>(selector: (state: NetworkState) => T): T {
  return useStore(useAppStores().networkStore, selector);
}

export function useNoticeStore<T>(selector: (state: NoticeState) => T): T {
  return useStore(useAppStores().noticeStore, selector);
}

export function useProgressStore<T>(selector: (state: ProgressState) => T): T {
  return useStore(useUserStores().progressStore, selector);
}

export function useFavouritesStore<T>(
  selector: (state: FavouritesState) => T,
): T {
  return useStore(useUserStores().favouritesStore, selector);
}

export function usePreferencesStore<T>(
  selector: (state: PreferencesState) => T,
): T {
  return useStore(useUserStores().preferencesStore, selector);
}

export function useRankStore<T>(selector: (state: RankState) => T): T {
  return useStore(useUserStores().rankStore, selector);
}

export function useReportsStore<T>(selector: (state: ReportsState) => T): T {
  return useStore(useUserStores().reportsStore, selector);
}

export function useSyncStore<T>(selector: (state: SyncState) => T): T {
  return useStore(useUserStores().syncStore, selector);
}
