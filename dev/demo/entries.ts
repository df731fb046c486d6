import { randomUUID } from 'node:crypto';
import {
  moves,
  workPhases,
  type AnswerValue,
  type ChecklistItem,
  type Entity,
  type PayloadInput,
  type StatusAction,
  type StatusDetails,
  type WorkPhase,
} from '@emt/domain';
import type { Scene } from '../pictures/scenes';
import { awayFrom } from '../position';
import { elevatorsOf, timeIn, type Finished, type NumberedJob } from './job';
import { takePhoto } from './photos';

const healthyReadings: Record<string, number> = {
  brake_lining: 6.5,
  rope_loss: 1.2,
  stopping_accuracy: 3,
  lock_engagement: 9,
  door_clearance: 5,
  pit_light: 120,
  door_force: 110,
};

const healthyAnswer = ({ key, okValue, options }: ChecklistItem): AnswerValue | undefined =>
  okValue ?? options?.[0] ?? healthyReadings[key];

/** Loops that shrink along the line and differ by name, and a stroke beneath them. */
const scrawl = (name: string): number[][] => [
  Array.from({ length: 150 }, (_, at) => [
    110 + at * 2.4 + 34 * Math.cos(at / 3.4),
    140 - (85 - at * 0.4) * Math.sin(at / 3.4) * Math.cos(at / name.length),
  ])
    .flat()
    .map(Math.round),
  [90, 245, 300, 222, 520, 215],
];

/** How long the supervisor takes to get to a submission. */
export const reviewMinutes = 20;

export interface Work {
  entries: object[];
  files: { id: string; bytes: Buffer }[];
  /** The supervisor's entries. */
  review: object[];
}

/** What the technician's and the supervisor's phones would have sent for a job's visit. */
export async function workOf(job: NumberedJob, visit: NonNullable<NumberedJob['visit']>): Promise<Work> {
  const work: Work = { entries: [], files: [], review: [] };
  const isEmergency = job.visitType === 'emergency';
  const [arriveAt, at] = [timeIn(job, isEmergency ? 19 : 4), timeIn(job, visit.minutes)];
  let lastChange: string | null = null;

  function add<E extends Entity>(
    entity: E,
    fields: Omit<PayloadInput<E>, 'taskId'>,
    outbox = work.entries,
  ): string {
    const entityId = randomUUID();
    outbox.push({
      id: randomUUID(),
      v: 1,
      entity,
      entityId,
      op: 'upsert',
      payload: { taskId: job.id, ...fields },
      createdAt: at,
    });
    return entityId;
  }

  function move(
    action: StatusAction,
    when: string,
    details: StatusDetails = {},
    outbox = work.entries,
  ): void {
    for (const { from, to } of moves.filter((each) => each.action === action))
      lastChange = add('statusChange', { from, to, at: when, after: lastChange, ...details }, outbox);
  }

  async function photograph(scene: Scene, phase: WorkPhase, findingId?: string): Promise<void> {
    const bytes = await takePhoto(scene, phase);
    const capturedAt = phase === 'before' ? arriveAt : at;
    const id = add('media', {
      phase: findingId ? 'finding' : phase,
      kind: 'photo',
      sizeBytes: bytes.length,
      capturedAt,
      findingId,
    });
    work.files.push({ id, bytes });
  }

  async function service(
    elevatorId: string,
    { answers, finding, parts = [], scenes = [] }: Partial<Finished>,
  ): Promise<void> {
    for (const item of job.checklist.items) {
      const value = answers?.[item.key] ?? healthyAnswer(item);
      if (value !== undefined) add('answer', { elevatorId, itemKey: item.key, value, answeredAt: at });
    }
    for (const part of parts) add('part', { ...part, elevatorId, at });
    if (!finding) return;
    const findingId = add('finding', { ...finding, elevatorId, at });
    if (scenes[0]) await photograph(scenes[0], 'before', findingId);
    if (finding.severity === 'unsafe') add('serviceState', { elevatorId, outOfService: true, at });
  }

  const { lat, lng } = visit.offSite ? awayFrom(job.site, 500) : awayFrom(job.site, 12);
  add('visit', {
    templateVersion: job.checklist.version,
    arriveAt,
    arriveLat: lat,
    arriveLng: lng,
    arriveAccuracyM: 9,
    departAt: at,
    departLat: lat,
    departLng: lng,
    departAccuracyM: 14,
  });
  move('start', arriveAt);
  if ('hold' in visit) {
    add('hold', { ...visit.hold, at });
    return work;
  }

  if (isEmergency) {
    add('milestone', { kind: 'acknowledged', at: timeIn(job, 1) });
    add('milestone', { kind: 'released', at: timeIn(job, 24) });
    add('milestone', { kind: 'restored', at: timeIn(job, visit.minutes - 8) });
  }
  for (const [index, { id, qrCode }] of elevatorsOf(job).entries()) {
    add('scan', { rawCode: qrCode, scannedAt: arriveAt });
    await service(id, index === 0 ? visit : {});
  }
  for (const phase of workPhases) for (const scene of visit.scenes) await photograph(scene, phase);
  add('workNote', { text: visit.workNote, at });
  if (visit.signedBy) add('signature', { name: visit.signedBy, strokes: scrawl(visit.signedBy), at });
  move('submit', at);

  const reviewedAt = timeIn(job, visit.minutes + reviewMinutes);
  if (visit.review === 'approved') move('approve', reviewedAt, {}, work.review);
  else if (visit.review) move('return', reviewedAt, visit.review, work.review);
  return work;
}
