import { isFrozen, nameOf, type Device, type TaskFile } from '@emt/domain';
import type { Today } from '../../hooks';
import { workOfDay } from '../tasks/day';

export interface Member {
  id: string;
  name: string;
  /** The day's work first, then the rest by time. */
  files: TaskFile[];
  /** Of the day's work. */
  total: number;
  done: number;
}

/** Everyone who has a task on this phone, by name. */
export function membersOf(files: readonly TaskFile[], today: Today): Member[] {
  const ofDay = new Set(workOfDay(files, today));
  const rest = files
    .filter((file) => !ofDay.has(file))
    .sort((a, b) => Date.parse(b.scheduledAt) - Date.parse(a.scheduledAt));
  const members = new Map<string, Member>();
  for (const file of [...ofDay, ...rest]) {
    const id = file.assigneeId;
    const member = members.get(id) ?? { id, name: nameOf(file, id), files: [], total: 0, done: 0 };
    members.set(id, member);
    member.files.push(file);
    if (!ofDay.has(file)) continue;
    member.total += 1;
    if (isFrozen(file)) member.done += 1;
  }
  const names = new Intl.Collator(undefined, { numeric: true });
  return [...members.values()].sort((a, b) => names.compare(a.name, b.name));
}

/** Four missed background syncs. */
const silenceMs = 60 * 60 * 1000;

/** The phones that hold unsent work or owe some today, and have gone quiet. Someone's day off is no alarm. */
export function silentDevices(
  devices: readonly Device[],
  members: readonly Member[],
  nowMs: number,
): Device[] {
  const working = new Set(members.filter(({ done, total }) => done < total).map(({ id }) => id));
  return devices.filter(
    (device) =>
      nowMs - Date.parse(device.lastSeenAt) > silenceMs &&
      (device.unsentCount > 0 || working.has(device.employeeId)),
  );
}
