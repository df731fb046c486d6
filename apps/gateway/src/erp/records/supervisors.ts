import type { Employee } from '@emt/domain';
import { invalid, unknown, type Batch } from './batch';
import { byId } from './kind';

// Both rules judge the company as it would be after the push, and say whether they refused anyone.

type Link = Pick<Employee, 'id' | 'supervisorId'>;
type People = ReadonlyMap<string, Link>;

export function refuseUnknownSupervisors<Sent extends Link>(batch: Batch<Sent>, stored: People): boolean {
  const sent = byId(batch.records);
  return batch.sift(({ supervisorId }) =>
    supervisorId === null || stored.has(supervisorId) || sent.has(supervisorId)
      ? null
      : unknown('supervisorId', 'employee', supervisorId),
  );
}

/** Those who would be above themselves. Each person is walked over once. */
function inCycles(people: People): Set<string> {
  const seen = new Set<string>();
  const caught = new Set<string>();
  for (const start of people.keys()) {
    const path: string[] = [];
    let id: string | null = start;
    for (; id !== null && !seen.has(id); id = people.get(id)?.supervisorId ?? null) {
      seen.add(id);
      path.push(id);
    }
    if (id !== null && path.includes(id))
      for (const member of path.slice(path.indexOf(id))) caught.add(member);
  }
  return caught;
}

/** Only a record that changes its supervisor can be what closes a cycle. */
export function refuseCycles<Sent extends Link>(batch: Batch<Sent>, stored: People): boolean {
  const caught = inCycles(byId([...stored.values(), ...batch.records]));
  return batch.sift(({ id, supervisorId }) =>
    caught.has(id) && supervisorId !== stored.get(id)?.supervisorId
      ? invalid('supervisorId', 'Would close a cycle, in which this person is their own supervisor')
      : null,
  );
}
