import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

/** Stand-ins for the services that a browser lacks: a secure store and a share sheet. */
export const browserServices = {
  secureStorage: {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, text) => AsyncStorage.setItem(key, text),
  },
  shareLink: ({ url }) => Linking.openURL(url),
};
