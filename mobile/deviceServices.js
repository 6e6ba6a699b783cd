import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';

/** Keeps the token out of backups, and readable if iOS starts the app while the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Returns the services that the phone provides. An entry point adds `api`. */
export function createDeviceServices() {
  // By default NetInfo polls a third party's URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    storage: AsyncStorage,
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, text) => SecureStore.setItemAsync(key, text, KEYCHAIN_OPTIONS),
    },
    connectivity: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    // Android ignores the `url` of a share, so the link is part of the message.
    shareLink: ({ message, url }) => Share.share({ message: `${message} ${url}` }),
  };
}
