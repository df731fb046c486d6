import type { Visit } from '../model/evidence';
import { isFrozen, templateOf, type TaskFile } from '../model/task-file';
import { pinnedVersion } from '../rules/checklist';
import { clockIsWrong } from '../rules/clock';
import { judgePosition, type Fix } from '../rules/geofence';
import type { Actor } from '../rules/permissions';
import type { Upsert } from '../wire/entry';
import { refuse } from '../wire/errors';
import { clearHolds } from './hold';
import { authorship, type Rule } from './rule';

type Payload = Upsert<'visit'>['payload'];

function fixOf(payload: Payload, half: 'arrive' | 'depart'): Fix | null {
  const lat = payload[`${half}Lat`];
  const lng = payload[`${half}Lng`];
  if (lat === null || lng === null) return null;
  return { lat, lng, accuracyM: payload[`${half}AccuracyM`], mocked: payload[`${half}Mocked`] ?? false };
}

/** The ERP gave the task another checklist while the phone was offline. The visit still happened. */
const templateSwapped = (file: TaskFile, payload: Payload): boolean =>
  (payload.checklistTemplateId ?? file.checklistTemplateId) !== file.checklistTemplateId;

function arrive(
  file: TaskFile,
  { entityId, payload }: Upsert<'visit'>,
  actor: Actor,
  clockSkewS: number,
): Visit {
  const { distanceM, flags } = judgePosition(file.client, fixOf(payload, 'arrive'));
  return {
    id: entityId,
    taskId: file.id,
    ...authorship(file, actor),
    templateVersion: templateSwapped(file, payload) ? file.templateVersion : payload.templateVersion,
    arriveAt: payload.arriveAt,
    arriveLat: payload.arriveLat,
    arriveLng: payload.arriveLng,
    arriveAccuracyM: payload.arriveAccuracyM,
    distanceFromSiteM: distanceM,
    arriveFlags: flags,
    departAt: null,
    departLat: null,
    departLng: null,
    departAccuracyM: null,
    departDistanceM: null,
    departFlags: [],
    departLate: false,
    flaggedOffsite: flags.length > 0,
    clockSkewS,
    flaggedClock: clockIsWrong(clockSkewS),
  };
}

function depart(file: TaskFile, visit: Visit, payload: Payload, clockSkewS: number): Visit {
  const { distanceM, flags } = judgePosition(file.client, fixOf(payload, 'depart'));
  return {
    ...visit,
    departAt: payload.departAt,
    departLat: payload.departLat,
    departLng: payload.departLng,
    departAccuracyM: payload.departAccuracyM,
    departDistanceM: distanceM,
    departFlags: flags,
    departLate: isFrozen(file),
    flaggedOffsite: visit.flaggedOffsite || flags.length > 0,
    clockSkewS: Math.abs(clockSkewS) > Math.abs(visit.clockSkewS) ? clockSkewS : visit.clockSkewS,
    flaggedClock: visit.flaggedClock || clockIsWrong(clockSkewS) || payload.clockWentBack === true,
  };
}

/** A check-out sends the same visit again. Each half is written once. */
export const visitRule: Rule<'visit'> = {
  collection: 'visits',

  check(file, { entityId, payload }, actor) {
    const known = file.visits.find((visit) => visit.id === entityId);
    if (known && known.by !== actor.id) return refuse('id_taken');
    if (!known && !templateSwapped(file, payload) && !templateOf(file, payload.templateVersion)) {
      return refuse('unknown_template');
    }
    const { arriveAt } = known ?? payload;
    return payload.departAt !== null && payload.departAt <= arriveAt
      ? refuse('departure_before_arrival')
      : null;
  },

  apply(draft, entry, actor, { clockSkewS = 0 }) {
    const { file } = draft;
    const known = file.visits.find((visit) => visit.id === entry.entityId);
    const visit = known ?? arrive(file, entry, actor, clockSkewS);
    const departs = visit.departAt === null && entry.payload.departAt !== null;
    draft.put('visits', departs ? depart(file, visit, entry.payload, clockSkewS) : visit);
    if (known || actor.id !== file.assigneeId) return;
    file.templateVersion = templateOf(file, pinnedVersion(file, actor.id))?.version ?? file.templateVersion;
    clearHolds(draft, visit.arriveAt);
  },
};
