import { limits, type Fix } from '@emt/domain';
import {
  Accuracy,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';
import { Platform } from 'react-native';
import type { Locator } from '../platform';
import { permissionOf } from './permission';

/** Android replays no fix older than the interval asked for. iOS begins with its last one, however old. */
const intervalMs = 1000;

const spreadM = (fix: Fix): number => fix.accuracyM ?? Infinity;

/**
 * Watches for the first fix that is accurate enough, and settles for the best one when the time is up.
 * `getCurrentPositionAsync` has no timeout, cannot be cancelled, and gives nothing until it is satisfied.
 */
function sample(): Promise<Fix | null> {
  return new Promise((resolve) => {
    const askedAtMs = Date.now();
    let best: Fix | null = null;

    function consider({ coords, timestamp, mocked = false }: LocationObject): void {
      // Android may stamp a fix with satellite time, which a wrong clock would make look old.
      if (Platform.OS === 'ios' && timestamp < askedAtMs - intervalMs) return;
      const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked };
      // iOS marks coordinates that mean nothing with a negative accuracy.
      if (spreadM(fix) < 0) return;
      if (!best || spreadM(fix) <= spreadM(best)) best = fix;
      if (spreadM(fix) <= limits.accuracyM) finish();
    }

    function finish(): void {
      clearTimeout(timer);
      void watching.then((subscription) => subscription?.remove());
      resolve(best);
    }

    const timer = setTimeout(finish, limits.positionWaitMs);
    const watching = watchPositionAsync(
      { accuracy: Accuracy.Highest, timeInterval: intervalMs, distanceInterval: 0 },
      consider,
    ).catch(() => {
      finish();
      return null;
    });
  });
}

export const locator: Locator = {
  requestPermission: async () => permissionOf(await requestForegroundPermissionsAsync()),
  sample,
};
