import { createContext } from 'react';
import type { AppStores } from './appStores';
import type { UserStores } from './userStores';

export const AppStoresContext = createContext<AppStores | null>(null);

export const UserStoresContext = createContext<UserStores | null>(null);
