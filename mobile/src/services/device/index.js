import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createCrashReporter } from './crashReporter';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { secureStore } from './secureStore';

/** Returns everything outside the app's own code that the app uses. */
export function createDeviceServices({ apiUrl, sentryDsn }) {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    openSocket: (url) => new WebSocket(url),
    generateId: randomUUID,
    storage: AsyncStorage,
    crashReporter: createCrashReporter(sentryDsn),
    dateTimePicker,
    files,
    haptics,
    location,
    network,
    notifications,
    secureStore,
  };
}
