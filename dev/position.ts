import type { Point } from '@emt/domain';

const metresPerDegree = 111_195;

/** The point so far due north. */
export const awayFrom = ({ lat, lng }: Point, distanceM: number): Point => ({
  lat: lat + distanceM / metresPerDegree,
  lng,
});
