import type { Change, Finding, Hold, MediaItem, Visit } from '@emt/domain';
import { sql } from 'kysely';
import type { Statement } from '../../db/statements';
import type { Tables } from '../../db/tables';
import type { TaskUpdate } from '../../sync/judge';
import type { UnnumberedEvent } from './event';

type Seal = Pick<Tables['sealedReports'], 'taskId' | 'fingerprint'>;

/** Gives each version of a row the one before it, since a change says only that a row was written. */
function predecessors<Row extends { id: string }>(
  original: readonly Row[],
): (row: Row, op: Change['op']) => Row | undefined {
  const latest = new Map<string, Row>();
  return (row, op) => {
    const previous = latest.get(row.id) ?? original.find(({ id }) => id === row.id);
    latest.set(row.id, row);
    return op === 'insert' ? undefined : previous;
  };
}

function visitEvents(record: Visit, previous: Visit | undefined): UnnumberedEvent[] {
  const { taskId, arriveAt, departAt } = record;
  const events: UnnumberedEvent[] = previous ? [] : [{ kind: 'checked_in', taskId, at: arriveAt, record }];
  if (departAt && !previous?.departAt) events.push({ kind: 'checked_out', taskId, at: departAt, record });
  return events;
}

function findingEvents(record: Finding, previous: Finding | undefined): UnnumberedEvent[] {
  if (previous && previous.answer?.value === record.answer?.value) return [];
  return [
    { kind: previous ? 'finding_changed' : 'finding_raised', taskId: record.taskId, at: record.at, record },
  ];
}

function holdEvents(record: Hold, previous: Hold | undefined): UnnumberedEvent[] {
  const { taskId, at, clearedAt } = record;
  if (!previous) return [{ kind: 'hold_placed', taskId, at, record }];
  return clearedAt && !previous.clearedAt ? [{ kind: 'hold_cleared', taskId, at: clearedAt, record }] : [];
}

/** A return rewrites every late record as one that counts, which is no news. */
function eventsOf({ before, changes }: TaskUpdate, seals: readonly Seal[], now: string): UnnumberedEvent[] {
  const taskId = before.id;
  const earlierVisit = predecessors(before.visits);
  const earlierFinding = predecessors(before.findings);
  const earlierHold = predecessors(before.holds);

  return changes.flatMap(({ collection, op, row }): UnnumberedEvent[] => {
    function told<const Kind extends string, Row extends { at: string }>(
      record: Row,
      added: Kind,
      removed?: Kind,
    ) {
      if (op === 'insert') return [{ kind: added, taskId, at: record.at, record }];
      return op === 'delete' && removed ? [{ kind: removed, taskId, at: now, record }] : [];
    }

    switch (collection) {
      case 'statusChanges': {
        const { alertState, ...record } = row;
        const { from, to, at } = record;
        const seal = to === 'completed' ? seals.find((each) => each.taskId === taskId) : undefined;
        return [
          { kind: 'status_changed', taskId, at, from, to, fingerprint: seal?.fingerprint ?? null, record },
        ];
      }
      case 'visits':
        return visitEvents(row, earlierVisit(row, op));
      case 'findings':
        return op === 'delete'
          ? [{ kind: 'finding_withdrawn', taskId, at: now, record: row }]
          : findingEvents(row, earlierFinding(row, op));
      case 'holds':
        return holdEvents(row, earlierHold(row, op));
      case 'repairs':
        return told(row, 'finding_fixed', 'finding_reopened');
      case 'serviceStates':
        return told(row, row.outOfService ? 'out_of_service' : 'back_in_service');
      case 'milestones':
        return told(row, 'emergency_milestone');
      case 'parts':
        return told(row, 'part_added', 'part_removed');
      case 'signatures': {
        const { strokes, ...record } = row;
        return told(record, 'signature_added', 'signature_removed');
      }
      case 'scans':
      case 'answers':
      case 'media':
      case 'workNotes':
        return row.late && op !== 'delete'
          ? [{ kind: 'late_evidence', taskId, at: now, collection, record: row }]
          : [];
    }
  });
}

const insertEvents = (events: readonly UnnumberedEvent[]): Statement[] =>
  events.length === 0
    ? []
    : [sql`insert into unnumbered_events (content) select json_array_elements(${JSON.stringify(events)})`];

/** Tells the ERP what a batch did. The caller holds the tasks' locks, which keeps each task's events in order. */
export const eventWrites = (updates: readonly TaskUpdate[], seals: readonly Seal[], now: Date): Statement[] =>
  insertEvents(updates.flatMap((update) => eventsOf(update, seals, now.toISOString())));

/** Tells the ERP of a file that the approved report went without. */
export const lateFileWrites = (
  { taskId, id, by, sha256 }: Pick<MediaItem, 'taskId' | 'id' | 'by' | 'sha256'>,
  now: Date,
): Statement[] =>
  insertEvents([{ kind: 'late_file', taskId, at: now.toISOString(), record: { id, by, sha256 } }]);
