import type { Failure } from './delivery';

/** Too many messages to one recipient. */
export const recipientThrottled = 131056;

/** How long to send nothing when the whole account is throttled: by the second, or by the hour. */
const pausesMs = new Map<number | null, number>([
  [130429, 1000],
  [4, 30_000],
  [80007, 30_000],
]);

export const pauseMsFor = (code: number | null): number | undefined => pausesMs.get(code);

const unreachable = [131021, 131026];
const rejected = [100, 131008, 131009, 132000, 132005, 132012, 132018];
const setup = [0, 3, 10, 190, 368, 131005, 131031, 131042, 131048, 132001, 132007, 132015, 132016];
const passing = [1, 2, 131000, 131016, 131057, 133004, recipientThrottled, ...pausesMs.keys()];

function causeOf(code: number | null): Failure['cause'] {
  if (code === null || passing.includes(code)) return 'meta_down';
  if (setup.includes(code) || (code >= 200 && code <= 299)) return 'setup';
  return unreachable.includes(code) ? 'unreachable' : 'rejected';
}

export const failureOf = (code: number | null): Failure => ({ cause: causeOf(code), metaCode: code });

/** A code that is not known here gets the benefit of the doubt. */
export const canNeverGo = ({ cause, metaCode }: Failure): boolean =>
  cause === 'unreachable' || (metaCode !== null && rejected.includes(metaCode));
