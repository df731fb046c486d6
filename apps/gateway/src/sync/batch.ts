import { entrySchema, parseEntry, uuid, type Employee, type Entry, type Outcome } from '@emt/domain';
import * as z from 'zod';
import type { Caller } from '../accounts/sessions';

/** Phones keep their copies for a week. Outside this time after a restore, nobody can silence an alert by `resent`. */
const resendWindowMs = 14 * 24 * 60 * 60 * 1000;

/** One element of a batch. */
export interface Received {
  /** As sent, to name it in the reply. */
  givenId: string | null;
  /** What its verdict is recorded under. Null if it had no proper id. */
  id: string | null;
  entry: Outcome<Entry>;
}

/** What one phone sent in one request. */
export interface Batch {
  employee: Employee;
  deviceId: string;
  arrivedMs: number;
  clockSkewS: number;
  /** Whether the database was restored so lately that entries may be `resent`. */
  restored: boolean;
  received: Received[];
}

const compiledEntrySchema = z.compile(entrySchema);
const identified = z.compile(z.object({ id: z.string().max(200) }));

function receive(raw: unknown): Received {
  const entry = parseEntry(raw, compiledEntrySchema);
  const givenId = identified.safeParse(raw).data?.id ?? null;
  return { givenId, id: entry.ok ? entry.value.id : (uuid.safeParse(givenId).data ?? null), entry };
}

export const batchOf = (
  { employee, deviceId, restoredAt }: Pick<Caller, 'employee' | 'deviceId' | 'restoredAt'>,
  { sentAt, entries }: { sentAt: string; entries: unknown[] },
  arrivedMs: number,
): Batch => ({
  employee,
  deviceId,
  arrivedMs,
  clockSkewS: Math.round((Date.parse(sentAt) - arrivedMs) / 1000),
  restored: restoredAt !== null && arrivedMs - restoredAt.getTime() < resendWindowMs,
  received: entries.map(receive),
});

export const wellFormedIn = ({ received }: Batch): Entry[] =>
  received.map(({ entry }) => (entry.ok ? entry.value : null)).filter((entry) => entry !== null);
