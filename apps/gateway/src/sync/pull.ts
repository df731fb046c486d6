import type { SyncReply } from '@emt/domain';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import type { Queries } from '../db/database';
import { templateKey, type TemplateRef } from '../tasks/templates';
import { cursorFor, digestOf, remember, type Held } from './cursors';
import { readParcels, type Label } from './parcels';
import { removals } from './removals';
import { readSurvey, type Glance, type Survey } from './survey';

type Needs = Pick<Context, 'clock' | 'calendar' | 'company' | 'templates'>;

const tasksPerPage = 100;
/** A finished task of many elevators is large, so a page also ends once it holds this many. */
const elevatorsPerPage = 400;

const comma = Buffer.from(',');

/** The revisions, by id, of as many of these tasks as make one page. */
function firstPageOf(tasks: Survey['scope']): Map<string, string> {
  const page = new Map<string, string>();
  let elevators = 0;
  for (const [id, revision, elevatorCount] of tasks) {
    if (page.size === tasksPerPage || elevators >= elevatorsPerPage) break;
    page.set(id, revision);
    elevators += elevatorCount;
  }
  return page;
}

function templatesLacking(labels: readonly Label[], heldKeys: readonly string[]): Map<string, TemplateRef> {
  const refs = new Map<string, TemplateRef>();
  for (const { templateId, templateVersions } of labels)
    for (const version of templateVersions)
      refs.set(templateKey([templateId, version]), [templateId, version]);
  for (const key of heldKeys) refs.delete(key);
  return refs;
}

/** A file may have changed since the survey. It is then held under its older revision, and merely sent once more. */
async function nextPage(
  needs: Needs,
  db: Db,
  { employee, epoch }: Caller,
  { profile, since, survey: { scope, held } }: { profile: string; since: string; survey: Survey },
): Promise<Buffer> {
  const before = held?.epoch === epoch ? held : null;
  const heldRevisions = new Map(before?.tasks);
  const heldTemplates = before?.templates ?? [];
  const stale = scope.filter(([id, revision]) => heldRevisions.get(id) !== revision);
  const parcels = await readParcels(db, employee, firstPageOf(stale), new Date(needs.clock.nowMs()));

  const labels = parcels.map(({ label }) => label);
  const sentIds = new Set(labels.map(({ taskId }) => taskId));
  const goneIds = new Set(heldRevisions.keys());
  const newTemplates = templatesLacking(labels, heldTemplates);
  const after: Held = { epoch, profile, tasks: [], templates: [...heldTemplates, ...newTemplates.keys()] };
  for (const [id, current] of scope) {
    goneIds.delete(id);
    const revision = sentIds.has(id) ? current : heldRevisions.get(id);
    if (revision !== undefined) after.tasks.push([id, revision]);
  }

  const rest: Omit<SyncReply, 'tasks'> = {
    cursor: await remember(db, employee.id, after, since),
    more: parcels.length < stale.length,
    reset: !before,
    epoch,
    removed: await removals(db, employee, [...goneIds]),
    templates: await needs.templates.find(db, [...newTemplates.values()]),
    notifications: labels
      .map(({ assigneeId, notification }) => (assigneeId === employee.id ? notification : null))
      .filter((each) => each !== null),
    profile: before?.profile === profile ? undefined : { employee, company: needs.company },
  };
  const files = parcels.flatMap(({ file }) => [comma, Buffer.from(file, 'base64')]).slice(1);
  return Buffer.concat([
    Buffer.from('{"tasks":['),
    ...files,
    Buffer.from(`],${JSON.stringify(rest).slice(1)}`),
  ]);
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
  const { employee, epoch } = caller;
  const { revisionSum, scope } = (caller.rider as Glance) ?? {};
  const profile = digestOf([employee, needs.company]);
  if (revisionSum && since === cursorFor({ epoch, profile }, revisionSum)) {
    const nothing = { tasks: [], removed: [], templates: [], notifications: [] };
    return JSON.stringify({
      cursor: since,
      more: false,
      reset: false,
      epoch,
      ...nothing,
    } satisfies SyncReply);
  }
  return database.run(async (db) => {
    const survey = scope ? { scope, held: null } : await readSurvey(needs, db, employee, since);
    return nextPage(needs, db, caller, { profile, since, survey });
  });
}
