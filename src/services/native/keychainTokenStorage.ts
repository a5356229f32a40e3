import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../serviceDependencies';

function getServiceName(key: string): string {
  return `quartile.${key}`;
}

export const keychainTokenStorage: TokenStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({
      service: getServiceName(key),
    });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      // iOS can launch the app in the background while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (result === false) {
      throw new Error(`The keychain did not store key ${key}`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
