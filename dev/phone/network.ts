import type { Live, Signals } from '@emt/client';
import type { Controls } from '../controls';

/** In airplane mode a request fails as it does with no network. */
export const createFetch =
  (controls: Live<Controls>): typeof fetch =>
  (input, init) =>
    controls.get().airplaneMode ? Promise.reject(new TypeError('Airplane mode is on')) : fetch(input, init);

export function watchAirplaneMode(controls: Live<Controls>, report: Signals['network']): void {
  const tell = (): void => report({ connected: !controls.get().airplaneMode, wifi: true });
  tell();
  controls.subscribe(tell);
}
