import * as Location from 'expo-location';
import { toPermissionState } from './permissions';

export const location = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  getIsEnabled: () => Location.hasServicesEnabledAsync(),

  /** `takenAtMs` is in device time. The promise has no timeout of its own. */
  async getCurrentFix() {
    const { coords, timestamp } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    });
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyMetres: coords.accuracy,
      takenAtMs: timestamp,
    };
  },
};
