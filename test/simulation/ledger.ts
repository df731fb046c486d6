import type { Collection, Entity, Entry, Report } from '@emt/domain';

/**
 * One tap, as the person who made it knows it. No two taps of a run share a time, and every record carries the
 * time of its tap, so `mark` finds a deed again without trusting any id that the engine made.
 */
export interface Deed {
  mark: string;
  by: string;
  taskId: string;
  kind: `${Entry['op']} ${Entity}`;
  /** `unknown` if the app was killed before it said. */
  told: 'saved' | 'not_saved' | 'unknown';
  /** The ERP's last edit that the person could see. */
  sawEdit: string;
  /** The record that it should leave in the task file. */
  leaves?: { in: Collection; fields: Record<string, unknown> };
  /** Deeds with the same slot replace one another. */
  slot?: string;
  /** The mark of the record that it deletes. */
  removes?: string;
  /** The mark of the finding that it belongs to, and goes with. */
  partOf?: string;
  sha256?: string;
}

/** A row of the gateway's audit trail. */
export interface Verdict {
  employeeId: string;
  entry: Entry;
  refusal: { reason: string } | null;
}

export const markOf = (entry: Entry) =>
  entry.entity === 'media' && entry.op === 'upsert' ? entry.payload.capturedAt : entry.createdAt;

/** What happened in a run, written down outside both the phones and the gateway. */
export const createLedger = () => ({
  deeds: new Map<string, Deed>(),
  /** The marks that someone saw under "Needs attention". */
  listedAsRefused: new Set<string>(),
  /** The marks whose author has since been signed out or run out of space, and so may have no copy. */
  copyMayBeGone: new Set<string>(),
  /** By mark, what the gateway had said before a restore. */
  saidBeforeRestore: new Map<string, Verdict>(),
  /** The marks that their author has seen the app count as sent. */
  shownAsSent: new Set<string>(),
  /** The records that a restore took before their author had heard of their arrival, so that they come again as news. */
  unheardOf: new Set<string>(),
  restores: 0,
  nights: 0,
  /** By task, as first seen after its approval. */
  approved: new Map<string, { fingerprint: string | null; report: Report }>(),
  /** By status change and recipient, every delivery that ever stood in the database. */
  alerts: new Map<string, Set<string>>(),
  /** Broken promises that were seen as they happened. */
  breaches: [] as string[],
});

export type Ledger = ReturnType<typeof createLedger>;
