import { sql } from 'kysely';
import { ok, okReply, type App } from '../http/app';

export function healthRoutes(app: App): void {
  const schema = { tags: ['Operations'], response: okReply };
  app.get('/health/live', { schema: { ...schema, summary: 'Liveness: the process answers' } }, () => ok);
  app.get(
    '/health',
    { schema: { ...schema, summary: 'Readiness: the database answers too' } },
    async ({ database }) => {
      await database.run((db) => sql`select`.execute(db));
      return ok;
    },
  );
}
