import { randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Api, Phone } from './api';
import { site, template } from './company';

/** A small JPEG that is like no other. */
export const photo = (width = 64, height = 48) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: { r: randomInt(256), g: randomInt(256), b: randomInt(256) },
    },
  })
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg()
    .toBuffer();

/** Builds the outbox entries of one task. Status changes chain by themselves. */
export function entriesFor(taskId: string, now = () => new Date().toISOString()) {
  let lastChange: string | null = null;
  const entry = <Payload extends object>(
    entity: string,
    payload: Payload,
    entityId: string = randomUUID(),
    op = 'upsert',
  ) => ({
    id: randomUUID(),
    v: 1,
    entity,
    entityId,
    op,
    payload: { taskId, ...payload },
    createdAt: now(),
  });
  /** Half an hour ago, so that checking out now makes a plausible visit. */
  const checkIn = (more = {}) =>
    entry('visit', {
      templateVersion: template.version,
      arriveAt: new Date(Date.parse(now()) - 30 * 60_000).toISOString(),
      arriveLat: site.lat,
      arriveLng: site.lng,
      arriveAccuracyM: 8,
      ...more,
    });
  function move(from: string, to: string, more = {}) {
    const change = entry('statusChange', { from, to, note: '', at: now(), after: lastChange, ...more });
    lastChange = change.entityId;
    return change;
  }
  return {
    entry,
    checkIn,
    checkOut: (arrival: ReturnType<typeof checkIn>, more = {}) =>
      entry(
        'visit',
        {
          ...arrival.payload,
          departAt: now(),
          departLat: site.lat,
          departLng: site.lng,
          departAccuracyM: 8,
          ...more,
        },
        arrival.entityId,
      ),
    scan: (rawCode: string) => entry('scan', { rawCode, scannedAt: now() }),
    answer: (elevatorId: string, itemKey: string, value: unknown) =>
      entry('answer', { elevatorId, itemKey, value, answeredAt: now() }),
    media: (phase: string, sizeBytes: number, more = {}) =>
      entry('media', { phase, kind: 'photo', sizeBytes, capturedAt: now(), ...more }),
    /** Any entry whose time is called `at`. */
    record: (entity: string, fields: object) => entry(entity, { at: now(), ...fields }),
    remove: (entity: string, entityId: string, payload = {}) => entry(entity, payload, entityId, 'delete'),
    start: (more = {}) => move('assigned', 'in_progress', more),
    submit: (more = {}) => move('in_progress', 'awaiting_approval', more),
    approve: (more = {}) => move('awaiting_approval', 'completed', more),
    sendBack: (more = {}) => move('awaiting_approval', 'in_progress', { note: 'Retake the photo', ...more }),
  };
}

/** Does a whole visit on a task of `createTeam`, with any `extra` entries before the check-out, and uploads its photos. */
export async function submitVisit(
  { now }: Pick<Api, 'now'>,
  phone: Pick<Phone, 'save' | 'upload'>,
  task: { id: string; elevatorIds: string[] },
  extra: (entries: ReturnType<typeof entriesFor>) => unknown[] = () => [],
) {
  const entries = entriesFor(task.id, now);
  const arrival = entries.checkIn();
  const photos = await Promise.all(
    ['before', 'after'].map(async (phase) => {
      const bytes = await photo();
      const entry = entries.media(phase, bytes.length);
      return { id: entry.entityId, entry, bytes };
    }),
  );
  await phone.save(
    arrival,
    entries.start(),
    ...task.elevatorIds.flatMap((id) => [
      entries.scan(`QR-${id}`),
      entries.answer(id, 'alarm', true),
      entries.answer(id, 'lining', 7.5),
    ]),
    ...photos.map(({ entry }) => entry),
    ...extra(entries),
    entries.checkOut(arrival),
    entries.submit(),
  );
  for (const { id, bytes } of photos) await phone.upload(id, bytes);
  return { entries, photos };
}
