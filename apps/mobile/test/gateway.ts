import { gunzipSync } from 'node:zlib';
import { apply, check, entrySchema, type TaskFile } from '@emt/domain';

const company = { name: 'Najd Elevators', timeZone: 'Asia/Riyadh', tileUrl: '', tileAttribution: '' };
const epoch = 'first';

/** Stands in for a gateway that holds one task. It judges entries by the domain's rules, as the real one does. */
export function createGateway(assigned: TaskFile) {
  const actor = { id: assigned.assigneeId, supervises: false };
  const employee = {
    id: actor.id,
    employeeCode: 'T100',
    name: 'Tariq Harbi',
    role: 'technician',
    supervisorId: null,
    language: 'en',
    active: true,
  };
  let revision = 0;

  function take(sent: unknown) {
    const entry = entrySchema.parse(sent);
    const refusal = check(gateway.file, entry, actor);
    if (!refusal) gateway.file = apply(gateway.file, entry, actor).file;
    revision++;
    return { id: entry.id, ...(refusal ?? { ok: true }) };
  }

  const routes: Record<string, (query: URLSearchParams, body: string) => object> = {
    '/login': () => ({ token: 'token', employee, company }),
    '/sync'(query) {
      const { templates, ...task } = gateway.file;
      const cursor = String(revision);
      const tasks = query.get('since') === cursor ? [] : [task];
      return {
        cursor,
        epoch,
        more: false,
        reset: !query.get('since'),
        tasks,
        templates,
        removed: [],
        notifications: [],
      };
    },
    '/outbox': (_query, body) => ({ epoch, results: JSON.parse(body).entries.map(take) }),
    '/media'(_query, body) {
      if (body) gateway.uploads.push(body);
      return { received: body.length, done: body !== '' };
    },
  };

  const gateway = {
    file: assigned,
    uploads: [] as string[],
    reachable: true,
    async fetch(address: string, { headers, body = [] }) {
      if (!gateway.reachable) throw new TypeError('Network request failed');
      const { pathname, searchParams } = new URL(address);
      const bytes = headers['Content-Encoding'] === 'gzip' ? gunzipSync(body) : Buffer.from(body);
      return new Response(JSON.stringify(routes[pathname](searchParams, bytes.toString())));
    },
  };
  return gateway;
}
