import { limits } from '../model/limits';
import type { PositionFlag } from '../model/vocabulary';

export interface Point {
  lat: number;
  lng: number;
}

/** A position that the device has just measured. */
export interface Fix extends Point {
  accuracyM: number | null;
  mocked: boolean;
}

const earthRadiusM = 6_371_008.8;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function haversineM(from: Point, to: Point): number {
  const chord =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * earthRadiusM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The geofence never blocks: it only says why a supervisor should look. */
export function judgePosition(
  site: Point,
  fix: Fix | null,
): { distanceM: number | null; flags: PositionFlag[] } {
  if (!fix) return { distanceM: null, flags: ['no_fix'] };
  const distanceM = Math.round(haversineM(site, fix) * 10) / 10;
  const flags: PositionFlag[] = [];
  if (distanceM > limits.geofenceM) flags.push('far');
  if (fix.accuracyM === null || fix.accuracyM > limits.accuracyM) flags.push('poor_accuracy');
  if (fix.mocked) flags.push('mocked');
  return { distanceM, flags };
}
