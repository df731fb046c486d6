import type { Failure, FailureReason, Result } from './api';
import type { Ports } from './ports';

export const done: Result = { ok: true, value: undefined };

export const fail = (reason: FailureReason): Failure => ({ ok: false, reason });

/** A refusal without what only the wire needs. */
export const failureOf = ({ reason, missing }: Omit<Failure, 'ok'>): Failure =>
  missing?.length ? { ok: false, reason, missing } : fail(reason);

export const mapResult = <From, To>(result: Result<From>, map: (value: From) => To): Result<To> =>
  result.ok ? { ok: true, value: map(result.value) } : result;

/** The network fails with a value, so what throws here is the phone's own storage. */
export async function orNotSaved<Value>(
  ports: Pick<Ports, 'reportFault'>,
  command: () => Promise<Result<Value>>,
): Promise<Result<Value>> {
  try {
    return await command();
  } catch (fault) {
    ports.reportFault(fault);
    return fail('not_saved');
  }
}

export const attempt = (ports: Pick<Ports, 'reportFault'>, step: () => Promise<unknown>): Promise<Result> =>
  orNotSaved(ports, () => step().then(() => done));
