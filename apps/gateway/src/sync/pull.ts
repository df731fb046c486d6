import type { SyncReply } from '@emt/domain';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { RequestQueries } from '../db/database';
import { templateKey, type TemplateRef } from '../tasks/templates';
import { digestOf, isCursorOf, remember, type Held } from './cursors';
import { firstPageOf, readParcels, type Parcel } from './page';
import { removals } from './removals';
import { readSurvey, type Survey, type Tidings } from './survey';

type Needs = Pick<Context, 'clock' | 'calendar' | 'company' | 'database' | 'templates'>;

const comma = Buffer.from(',');

function templatesLacking(parcels: readonly Parcel[], heldKeys: readonly string[]): Map<string, TemplateRef> {
  const refs = new Map<string, TemplateRef>();
  for (const { templateId, templateVersions } of parcels)
    for (const version of templateVersions)
      refs.set(templateKey([templateId, version]), [templateId, version]);
  for (const key of heldKeys) refs.delete(key);
  return refs;
}

/** A file may have changed since the survey. It is then held under its older revision, and merely sent once more. */
async function nextPage(
  needs: Needs,
  database: RequestQueries,
  { employee, epoch }: Caller,
  { profile, since, survey: { scope, held } }: { profile: string; since: string; survey: Survey },
): Promise<Buffer> {
  const before = held?.epoch === epoch ? held : null;
  const heldRevisions = new Map(before?.tasks);
  const heldTemplates = before?.templates ?? [];
  const stale = scope.filter(([id, revision]) => heldRevisions.get(id) !== revision);
  const parcels = await database.waitFor(readParcels(needs.database, employee, firstPageOf(stale)));

  const sentIds = new Set(parcels.map(({ id }) => id));
  const goneIds = new Set(heldRevisions.keys());
  const newTemplates = templatesLacking(parcels, heldTemplates);
  const after: Held = { epoch, profile, tasks: [], templates: [...heldTemplates, ...newTemplates.keys()] };
  for (const [id, current] of scope) {
    goneIds.delete(id);
    const revision = sentIds.has(id) ? current : heldRevisions.get(id);
    if (revision !== undefined) after.tasks.push([id, revision]);
  }

  const rest = await database.run(async (db): Promise<Omit<SyncReply, 'tasks'>> => ({
    cursor: await remember(db, employee.id, after, since),
    more: parcels.length < stale.length,
    reset: !before,
    epoch,
    removed: await removals(db, employee, [...goneIds]),
    templates: await needs.templates.find(db, [...newTemplates.values()]),
    notifications: parcels.map(({ notification }) => notification).filter((each) => each !== null),
    profile: before?.profile === profile ? undefined : { employee, company: needs.company },
  }));
  const files = parcels.flatMap(({ fileJson }) => [comma, fileJson]).slice(1);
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
  database: RequestQueries,
  caller: Caller,
  since: string,
): Promise<string | Buffer> {
  const { employee, epoch } = caller;
  const tidings = caller.rider as Tidings;
  const profile = digestOf([employee, needs.company]);
  if (tidings === 'same tasks' && isCursorOf({ epoch, profile }, since)) {
    const nothing = { tasks: [], removed: [], templates: [], notifications: [] };
    return JSON.stringify({
      cursor: since,
      more: false,
      reset: false,
      epoch,
      ...nothing,
    } satisfies SyncReply);
  }
  const survey =
    tidings === null || tidings === 'same tasks'
      ? await database.run((db) => readSurvey(needs, db, employee, since))
      : tidings;
  return nextPage(needs, database, caller, { profile, since, survey });
}
