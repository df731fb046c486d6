import { hash } from 'node:crypto';
import type { PlainEntity, Result, TaskView } from '@emt/client';
import {
  latestVisit,
  type ChecklistItem,
  type Collection,
  type Finding,
  type MediaPhase,
  type StatusAction,
} from '@emt/domain';
import sharp from 'sharp';
import { site } from '../support/company';
import type { Deed } from './ledger';
import { waitFor, type FieldPhone, type Scene } from './scene';

const jpeg = await sharp({ create: { width: 16, height: 16, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

/** What a person can do on a task at this instant. Each tap is written in the ledger with what the app said. */
export function tapsOn({ random, ledger, trace }: Scene, phone: FieldPhone, { file, actor }: TaskView) {
  const { work } = phone.client;
  const { id } = file;
  const atMs = phone.nowMs();
  const mark = new Date(atMs).toISOString();
  const fix = random.chance(0.8) ? { ...site, accuracyM: random.between(3, 200), mocked: false } : null;

  function tap(kind: Deed['kind'], answer: Promise<Result<unknown>>, details: Partial<Deed>) {
    const deed: Deed = {
      mark,
      by: actor.id,
      taskId: id,
      kind,
      told: 'unknown',
      sawEdit: file.notes,
      ...details,
    };
    ledger.deeds.set(mark, deed);
    trace(`${actor.id} taps ${kind} on ${id} as ${mark} ${JSON.stringify(details)}`);
    const noted = answer.then((result) => {
      deed.told = result.ok ? 'saved' : 'not_saved';
      if (!result.ok) trace(`${actor.id} is told ${result.reason}`);
    });
    waitFor(phone, noted);
  }
  const leaves = (collection: Collection, fields: Record<string, unknown>) => ({
    leaves: { in: collection, fields },
  });

  function valueFor({ kind, options }: ChecklistItem) {
    if (kind === 'bool') return random.chance(0.7);
    if (kind === 'decimal') return random.between(0, 100) / 10;
    return kind === 'choice' ? random.pick(options!) : `Written at ${mark}`;
  }

  return {
    mark,
    checkIn: () =>
      tap(
        'upsert visit',
        work.checkIn(id, fix, atMs),
        leaves('visits', { arriveAt: mark, arriveAccuracyM: fix?.accuracyM ?? null }),
      ),
    checkOut() {
      const visit = latestVisit(file, actor.id);
      if (!visit || visit.departAt) return;
      const departAt = new Date(Math.max(atMs, Date.parse(visit.arriveAt) + 1000)).toISOString();
      tap(
        'upsert visit',
        work.checkOut(id, fix, atMs),
        leaves('visits', { arriveAt: visit.arriveAt, departAt }),
      );
    },
    scan: (rawCode: string) =>
      tap('upsert scan', work.scan(id, rawCode), leaves('scans', { rawCode, scannedAt: mark })),
    answer(elevatorId: string, item: ChecklistItem) {
      const value = valueFor(item);
      tap('upsert answer', work.answer(id, elevatorId, item.key, value), {
        ...leaves('answers', { elevatorId, itemKey: item.key, value, answeredAt: mark }),
        slot: `${id} ${elevatorId} ${item.key}`,
      });
    },
    clearAnswer: (elevatorId: string, { key }: ChecklistItem) =>
      tap('delete answer', work.answer(id, elevatorId, key, null), { slot: `${id} ${elevatorId} ${key}` }),
    photograph(phase: MediaPhase, finding?: Finding) {
      const bytes = Buffer.concat([jpeg, Buffer.alloc(random.between(24, 20_000), mark)]);
      const capture = { uri: phone.disk.capture(bytes), kind: 'photo', durationS: null } as const;
      tap('upsert media', work.addMedia(id, capture, { phase, findingId: finding?.id }), {
        ...leaves('media', { phase, capturedAt: mark }),
        partOf: finding?.at,
        sha256: hash('sha256', bytes),
      });
    },
    record: (entity: PlainEntity, fields: object, details: Partial<Deed> = {}) =>
      tap(`upsert ${entity}`, work.record(id, entity, fields as never), {
        ...leaves(`${entity}s`, { ...fields, at: mark }),
        ...details,
      }),
    remove: (
      entity: 'media' | 'finding' | 'repair' | 'part' | 'signature',
      recordId: string,
      removes: string,
    ) => tap(`delete ${entity}`, work.remove(id, entity, recordId), { removes }),
    move: (action: StatusAction) =>
      tap(
        'upsert statusChange',
        work.changeStatus(id, action, { note: action, withoutMissingFiles: random.chance(0.3) }),
        leaves('statusChanges', { note: action, at: mark }),
      ),
  };
}

export type Taps = ReturnType<typeof tapsOn>;
