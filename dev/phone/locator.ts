import type { Client, Live, Work } from '@emt/client';
import type { Fix, Point } from '@emt/domain';
import type { Locator } from '@emt/mobile/src/platform/platform';
import type { Controls } from '../controls';
import { awayFrom } from '../position';

/** Where the technician is between visits. */
const depot = { lat: 24.7255, lng: 46.6675 };

const fixNear = (place: Point, { position }: Controls): Fix | null =>
  position === 'no_fix'
    ? null
    : { ...awayFrom(place, position === 'away' ? 500 : 12), accuracyM: 9, mocked: false };

export const createLocator = (controls: Live<Controls>): Locator => ({
  requestPermission: () => Promise.resolve(controls.get().position === 'denied' ? 'blocked' : 'granted'),
  sample: () => Promise.resolve(fixNear(depot, controls.get())),
});

/**
 * A locator is never told which task a fix is for. So the fix is moved to the task's site as the technician checks in
 * or out. It is moved in place, because the screen goes on to say how far from the site it was.
 */
export function travelling(client: Client, controls: Live<Controls>): Client {
  function atSite(record: Work['checkIn']): Work['checkIn'] {
    return (taskId, fix, atMs) => {
      const site = client.task(taskId).get()?.file.client ?? depot;
      return record(taskId, fix && Object.assign(fix, fixNear(site, controls.get())), atMs);
    };
  }
  const { work } = client;
  return { ...client, work: { ...work, checkIn: atSite(work.checkIn), checkOut: atSite(work.checkOut) } };
}
