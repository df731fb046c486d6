import { randomUUID } from 'node:crypto';
import { loginReplySchema, outboxReplySchema, syncReplySchema, taskFileSchema } from '@emt/domain';
import { erpKey } from './environment';

export const password = 'a-long-test-password';

/** Calls a gateway over HTTP with the given headers. Bytes go as they are, and anything else as JSON. */
export function caller(url: string, headers: Record<string, string> = {}) {
  async function send(method: string, path: string, body?: unknown, more: Record<string, string> = {}) {
    const isBytes = body instanceof Uint8Array;
    const type = { 'content-type': isBytes ? 'application/octet-stream' : 'application/json' };
    const response = await fetch(url + path, {
      method,
      headers: { ...(body === undefined ? {} : type), ...headers, ...more },
      body: isBytes ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }
  return {
    headers,
    get: (path: string, more?: Record<string, string>) => send('GET', path, undefined, more),
    post: (path: string, body?: unknown, more?: Record<string, string>) => send('POST', path, body, more),
  };
}

type ErpKind = 'employees' | 'clients' | 'elevators' | 'checklist-templates' | 'tasks';

function bodyOf({ status, body }: { status: number; body: unknown }) {
  if (status !== 200) throw new Error(`The gateway answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

function insist(results: { ok: boolean }[]) {
  const refused = results.filter((result) => !result.ok);
  if (refused.length > 0) throw new Error(`The gateway refused ${JSON.stringify(refused.slice(0, 3))}`);
}

/** A gateway as its callers see it. Replies are held to the contract's schemas. */
export function connect(url: string, clock = { nowMs: Date.now }) {
  const erp = caller(url, { authorization: `Bearer ${erpKey}` });
  const now = () => new Date(clock.nowMs()).toISOString();

  /** A signed-in phone, by the headers that it sends. */
  function as(headers: Record<string, string>) {
    const http = caller(url, headers);
    const push = async (...entries: unknown[]) =>
      outboxReplySchema.parse(bodyOf(await http.post('/outbox', { sentAt: now(), entries }))).results;
    return {
      ...http,
      /** Gives each entry's result. */
      push,
      /** Throws unless every entry is accepted. */
      save: async (...entries: unknown[]) => insist(await push(...entries)),
      sync: async (since = '') => syncReplySchema.parse(bodyOf(await http.get(`/sync?since=${since}`))),
      upload: (id: string, bytes: Uint8Array, offset = 0) =>
        http.post(`/media?id=${id}&offset=${offset}`, bytes),
    };
  }

  const login = (employeeCode: string, installId: string, typed = password) =>
    caller(url, { 'x-install-id': installId }).post('/login', {
      employeeCode,
      password: typed,
      model: 'Test phone',
    });

  return {
    url,
    now,
    as,
    login,
    nobody: caller(url),
    erp: {
      ...erp,
      /** Throws unless every record is accepted. */
      async save(kind: ErpKind, records: unknown) {
        insist((bodyOf(await erp.post(`/erp/${kind}`, records)) as { results: { ok: boolean }[] }).results);
      },
      /** Gives "ok", or the refusal's message, for each record. */
      async verdicts(kind: ErpKind, records: unknown) {
        const { results } = bodyOf(await erp.post(`/erp/${kind}`, records)) as {
          results: { message?: string }[];
        };
        return results.map(({ message = 'ok' }) => message);
      },
      task: async (id: string) =>
        taskFileSchema.parse(bodyOf(await erp.get(`/erp/tasks/${encodeURIComponent(id)}`))),
    },
    async signIn(employeeCode: string, installId: string = randomUUID()) {
      const { token, employee } = loginReplySchema.parse(bodyOf(await login(employeeCode, installId)));
      return { employee, installId, ...as({ authorization: `Bearer ${token}`, 'x-install-id': installId }) };
    },
  };
}

export type Api = ReturnType<typeof connect>;
export type Phone = Awaited<ReturnType<Api['signIn']>>;
