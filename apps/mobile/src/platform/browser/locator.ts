import { limits } from '@emt/domain';
import type { Locator } from '../platform';

function locate(options: PositionOptions): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve, options));
}

const permissionState = async (): Promise<PermissionState> =>
  (await navigator.permissions.query({ name: 'geolocation' })).state;

export const locator: Locator = {
  async requestPermission() {
    const state = await permissionState();
    if (state !== 'prompt') return state === 'granted' ? 'granted' : 'blocked';
    // Only asking for a position brings up the prompt. The timeout starts once the person has answered.
    const answer = await locate({ timeout: 1 });
    if ('coords' in answer || answer.code !== answer.PERMISSION_DENIED) return 'granted';
    return (await permissionState()) === 'denied' ? 'blocked' : 'denied';
  },
  async sample() {
    const answer = await locate({ enableHighAccuracy: true, maximumAge: 0, timeout: limits.positionWaitMs });
    if (!('coords' in answer)) return null;
    const { latitude, longitude, accuracy } = answer.coords;
    return { lat: latitude, lng: longitude, accuracyM: accuracy, mocked: false };
  },
};
