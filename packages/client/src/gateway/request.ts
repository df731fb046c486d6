import { refuse } from '@emt/domain';
import { gzipSync, strToU8 } from 'fflate';
import * as z from 'zod';
import type { Result } from '../api';
import type { Ports } from '../ports';
import { fail, failureOf } from '../result';
import { errorReply } from './replies';

interface Body {
  bytes: Uint8Array<ArrayBuffer>;
  headers: Record<string, string>;
}

/** Throws unless the reply is what the gateway would send. */
type Reader<Value> = (response: Response) => Promise<Value>;

export interface Request<Value> {
  path: string;
  /** A request with a body is a POST. */
  body?: Body;
  headers?: Record<string, string>;
  read: Reader<Value>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export type Send = <Value>(request: Request<Value>) => Promise<Result<Value>>;

const usualTimeoutMs = 30_000;
export const transferTimeoutMs = 60_000;
const compressPastBytes = 1000;

export const jsonBody = (value: unknown): Body => ({
  bytes: strToU8(JSON.stringify(value)),
  headers: { 'Content-Type': 'application/json' },
});

export const compressed = (body: Body): Body =>
  body.bytes.length > compressPastBytes
    ? { bytes: gzipSync(body.bytes, { mtime: 0 }), headers: { ...body.headers, 'Content-Encoding': 'gzip' } }
    : body;

export const readJson =
  <Value>(schema: z.ZodType<Value>): Reader<Value> =>
  async (response) =>
    schema.parse(await response.json());

const okSchema = z.object({ ok: z.literal(true) }).transform(() => undefined);

/** A POST whose reply says no more than that it was done. */
export const command = (path: string, fields: object = {}): Request<void> => ({
  path,
  body: jsonBody(fields),
  read: readJson(okSchema),
});

/** A path whose every inserted value is percent-encoded. The ERP's ids hold slashes, spaces and Arabic. */
export const route = (parts: TemplateStringsArray, ...values: (string | number)[]): string =>
  String.raw({ raw: parts }, ...values.map(encodeURIComponent));

/**
 * Never rejects. Whatever is not a well-formed reply of the gateway's, such as a Wi-Fi login page, is
 * `unreachable`. Only a 413 is believed from anyone, since a proxy sends it in the gateway's stead.
 */
export async function request<Value>(
  { fetch, gatewayUrl, clock }: Ports,
  { path, body, headers, read, timeoutMs = usualTimeoutMs, signal }: Request<Value>,
): Promise<Result<Value>> {
  if (signal?.aborted) return fail('unreachable');
  const controller = new AbortController();

  async function exchange(): Promise<Result<Value>> {
    const response = await fetch(gatewayUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { ...headers, ...body?.headers },
      body: body?.bytes,
      signal: controller.signal,
    });
    if (response.status === 200) return { ok: true, value: await read(response) };
    const error = errorReply.safeParse(await response.json().catch(() => null)).data;
    if (error && refuse(error.reason).status === response.status) return failureOf(error);
    return fail(response.status === 413 ? 'too_large' : 'unreachable');
  }

  return new Promise((resolve) => {
    const finish = (result: Result<Value>): void => {
      cancelTimeout();
      signal?.removeEventListener('abort', giveUp);
      resolve(result);
    };
    // Not every fetch gives up on a stalled body when it is aborted, so this does not wait for it to.
    const giveUp = (): void => {
      finish(fail('unreachable'));
      controller.abort();
    };
    const cancelTimeout = clock.after(timeoutMs, giveUp);
    signal?.addEventListener('abort', giveUp);
    exchange().then(finish, giveUp);
  });
}
