import type { Role, SyncReply } from '@emt/domain';
import { sql } from 'kysely';
import type { Rider } from '../accounts/session-reader';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import type { Queries } from '../db/database';
import { phoneScope } from '../tasks/scope';
import { templateKey } from '../tasks/templates';
import { cursorFor, digestOf, recall, remember, type Held } from './cursors';
import { readDifference, removals } from './difference';

type Needs = Pick<Context, 'clock' | 'calendar' | 'company' | 'templates'>;

/** Read together with the session, so that an empty poll costs no statement of its own. Null if the role has changed. */
export const revisionSum =
  ({ clock, calendar }: Needs, role: Role): Rider =>
  () => sql`
  case when employees.role = ${role} then (
    select coalesce(sum(revision), 0) from ${phoneScope({ id: sql`employees.id`, role }, calendar, clock.nowMs())} scope)
  end`;

async function nextPage(
  { clock, calendar, company, templates }: Needs,
  db: Db,
  { employee, epoch, profile }: Caller & Pick<Held, 'profile'>,
  since: string,
): Promise<Buffer> {
  const scope = phoneScope(employee, calendar, clock.nowMs());
  const recalled = since === '' ? null : await recall(db, employee.id, since);
  const before = recalled?.epoch === epoch ? recalled : null;
  const difference = await readDifference(db, employee, scope, before?.tasks ?? []);

  const heldRevisions = new Map(before?.tasks);
  const inScope = new Map(difference.scope);
  const sent = new Set(difference.sentIds);
  const newTemplates = difference.templates.filter((ref) => !before?.templates.includes(templateKey(ref)));
  const after: Held = {
    epoch,
    profile,
    tasks: difference.scope.flatMap(([id, current]) => {
      const revision = sent.has(id) ? current : heldRevisions.get(id);
      return revision === undefined ? [] : [[id, revision]];
    }),
    templates: [...(before?.templates ?? []), ...newTemplates.map(templateKey)],
  };

  const rest: Omit<SyncReply, 'tasks'> = {
    cursor: await remember(db, employee.id, after, since),
    more: difference.scope.some(([id, revision]) => !sent.has(id) && heldRevisions.get(id) !== revision),
    reset: !before,
    epoch,
    removed: await removals(
      db,
      employee,
      [...heldRevisions.keys()].filter((id) => !inScope.has(id)),
    ),
    templates: await templates.find(db, newTemplates),
    notifications: difference.notifications.map((each) => ({ ...each, at: new Date(each.at).toISOString() })),
    profile: before?.profile === profile ? undefined : { employee, company },
  };
  const files = difference.files.flatMap((file, index) => (index === 0 ? file : [',', file]));
  return Buffer.concat(
    ['{"tasks":[', ...files, '],', JSON.stringify(rest).slice(1)].map((part) => Buffer.from(part)),
  );
}

/**
 * The reply to `/sync`, as JSON. It compares state, not time: a clock or a sequence would miss a row that commits
 * after a later one, and a task that enters someone's scope without being written.
 */
export async function pull(
  needs: Needs,
  database: Queries,
  caller: Caller,
  since: string,
): Promise<string | Buffer> {
  const { employee, epoch, rider: sum } = caller;
  const profile = digestOf([employee, needs.company]);
  if (sum === null || since !== cursorFor({ epoch, profile }, sum)) {
    return database.run((db) => nextPage(needs, db, { ...caller, profile }, since));
  }
  const nothing = { tasks: [], removed: [], templates: [], notifications: [] };
  return JSON.stringify({ cursor: since, more: false, reset: false, epoch, ...nothing } satisfies SyncReply);
}
