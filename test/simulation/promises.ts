import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { collections, type TaskFileData } from '@emt/domain';
import { markOf, type Deed, type Verdict } from './ledger';
import { noteAlerts, noteApprovals, readVerdicts } from './records';
import type { Scene } from './scene';

/** The gateway at the end of a run. */
interface Outcome {
  files: Map<string, TaskFileData>;
  verdictsOn: (deed: Deed) => Verdict[];
  /** In the order of their taps. */
  accepted: Deed[];
}

const describe = ({ by, kind, taskId, mark }: Deed) => `${by}'s ${kind} on ${taskId} at ${mark}`;

const markOfRow = (row: Record<string, unknown>) =>
  String(row.arriveAt ?? row.scannedAt ?? row.answeredAt ?? row.capturedAt ?? row.at);

function recordsLeftBy({ files }: Outcome, { taskId, by, leaves }: Deed) {
  if (!leaves) return [];
  const fields = Object.entries({ ...leaves.fields, by });
  const rows: Record<string, unknown>[] = files.get(taskId)![leaves.in];
  return rows.filter((row) => fields.every(([name, value]) => isDeepStrictEqual(row[name], value)));
}

/** A restore takes for good what no phone has a copy of. A copy that a later entry replaced need not go back. */
function mayBeLost({ ledger }: Scene, deed: Deed) {
  const deeds = [...ledger.deeds.values()];
  const replaced = deeds
    .slice(deeds.indexOf(deed) + 1)
    .filter(({ by, told }) => by === deed.by && told !== 'not_saved')
    .some(({ slot, removes }) => removes === deed.mark || (slot !== undefined && slot === deed.slot));
  return ledger.saidBeforeRestore.has(deed.mark) && (ledger.copyMayBeGone.has(deed.mark) || replaced);
}

function* eachSavedTapArrivesOnce(scene: Scene, outcome: Outcome) {
  const { ledger } = scene;
  for (const deed of ledger.deeds.values()) {
    const verdicts = outcome.verdictsOn(deed);
    if (verdicts.length > 1) yield `${describe(deed)} was judged ${verdicts.length} times`;
    if (deed.told === 'not_saved' && verdicts.length > 0)
      yield `${describe(deed)} was "not saved", yet arrived`;
    if (deed.told !== 'saved' || outcome.accepted.includes(deed) || ledger.listedAsRefused.has(deed.mark))
      continue;
    if (!mayBeLost(scene, deed))
      yield `${describe(deed)} was "saved", and is neither accepted nor listed as refused`;
  }
}

/** A restored task shows as it was until its work is back, so someone may check out again. The first one stands. */
const repeatsCheckOut = (accepted: Deed[], deed: Deed) =>
  accepted
    .slice(0, accepted.indexOf(deed))
    .some(({ leaves }) => leaves?.fields.departAt && leaves.fields.arriveAt === deed.leaves?.fields.arriveAt);

function* eachAcceptedTapLeavesItsRecord({ ledger }: Scene, outcome: Outcome) {
  const { accepted, files } = outcome;
  for (const deed of accepted.filter(({ leaves }) => leaves)) {
    const rivals = accepted.filter((other) => other.slot && other.slot === deed.slot);
    const removers = accepted.filter((other) => other.removes === deed.mark);
    const stands =
      !repeatsCheckOut(accepted, deed) && removers.length === 0 && (rivals.at(-1) ?? deed) === deed;
    // Between two people the later to arrive wins, which the ledger cannot know.
    const contested = [...rivals, ...(ledger.restores > 0 ? removers : [])].some(({ by }) => by !== deed.by);
    const orphaned = deed.partOf && !files.get(deed.taskId)!.findings.some(({ at }) => at === deed.partOf);
    // If a restore lost the return between two of them, the later stands beside the frozen report.
    const frozenIn =
      ledger.restores > 0 &&
      !stands &&
      rivals.flatMap((rival) => recordsLeftBy(outcome, rival)).some(({ late }) => late);
    const count = recordsLeftBy(outcome, deed).length;
    if (contested || orphaned || frozenIn ? count > 1 : count !== Number(stands))
      yield `${describe(deed)} left ${count} records instead of ${Number(stands)}`;
  }
}

function* noRecordComesFromNowhere(_scene: Scene, { files, accepted }: Outcome) {
  // A check-out carries its whole visit, so it brings back a check-in that a restore lost.
  const made = new Set(
    accepted.map(({ by, taskId, mark, leaves }) => `${by} ${taskId} ${leaves?.fields.arriveAt ?? mark}`),
  );
  for (const file of files.values()) {
    for (const name of collections) {
      for (const row of file[name]) {
        if (!made.has(`${row.by} ${file.id} ${markOfRow(row)}`))
          yield `${file.id} has ${name} of ${markOfRow(row)} that nobody made`;
      }
    }
  }
}

function* eachFileArrivesWhole({ gateway, ledger }: Scene, { files }: Outcome) {
  for (const item of [...files.values()].flatMap((file) => file.media)) {
    const deed = ledger.deeds.get(item.capturedAt);
    const path = gateway.context.volume.pathOf(item);
    const held = existsSync(path) ? hash('sha256', readFileSync(path)) : null;
    const noCopy = ledger.copyMayBeGone.has(item.capturedAt) && ledger.saidBeforeRestore.has(item.capturedAt);
    if (item.sha256 !== held || (held !== deed?.sha256 && !(held === null && noCopy)))
      yield `the photo of ${item.capturedAt} on ${item.taskId} is missing or altered`;
  }
}

function* eachStatusChangeAlertsOnce({ ledger }: Scene, { files }: Outcome) {
  for (const [alert, ids] of ledger.alerts)
    if (ids.size > 1 && !ledger.unheardOf.has(alert.split(' ')[0]!))
      yield `the alert ${alert} was queued ${ids.size} times`;
  for (const { id, at } of [...files.values()].flatMap((file) => file.statusChanges)) {
    const recipients = [...ledger.alerts.keys()].filter((alert) => alert.startsWith(id)).length;
    if (recipients !== 2)
      yield `the status change of ${at} alerted ${recipients} instead of management and the client`;
  }
}

/** Evidence that rests on nothing is accepted whatever has become of its task. */
const restsOnTheTask = ({ kind, partOf }: Deed) =>
  kind.startsWith('delete') ||
  kind === 'upsert answer' ||
  kind === 'upsert statusChange' ||
  partOf !== undefined;

function* onlyAChangedTaskRefusesWork({ ledger, office }: Scene, { verdictsOn, accepted }: Outcome) {
  const shaken = new Set<string>();
  for (const deed of ledger.deeds.values()) {
    const reason = verdictsOn(deed)[0]?.refusal?.reason;
    if (accepted.includes(deed) || !(reason || ledger.listedAsRefused.has(deed.mark))) continue;
    const chain = `${deed.by} ${deed.taskId}`;
    const changed = shaken.has(chain) || deed.sawEdit !== office.tasks.get(deed.taskId)!.notes;
    // Another task's technician may have fixed or deleted the finding.
    const fixedElsewhere = deed.kind === 'upsert repair';
    // A restore changes every task, but with every copy at hand a quiet task takes back all that it had.
    const mustReturn =
      ledger.saidBeforeRestore.get(deed.mark)?.refusal === null && ledger.copyMayBeGone.size === 0;
    const restored =
      ledger.restores > 0 && (!office.isQuiet(deed.taskId) || (restsOnTheTask(deed) && !mustReturn));
    if (!(changed && restsOnTheTask(deed)) && !fixedElsewhere && !restored)
      yield `${describe(deed)} was refused (${reason ?? 'after a restore'}) for no change in its task`;
    if (!fixedElsewhere) shaken.add(chain);
  }
}

const checks = [
  [1, eachSavedTapArrivesOnce],
  [1, eachAcceptedTapLeavesItsRecord],
  [1, noRecordComesFromNowhere],
  [1, eachFileArrivesWhole],
  [1, eachStatusChangeAlertsOnce],
  [3, onlyAChangedTaskRefusesWork],
] as const;

/** The ledger knows a tap by its time, which for a status change the gateway may have corrected. */
const withTimesAsTapped = (file: TaskFileData, verdicts: Verdict[]): TaskFileData => ({
  ...file,
  statusChanges: file.statusChanges.map((change) => {
    const verdict = verdicts.find(({ entry }) => entry.entityId === change.id);
    return verdict ? { ...change, at: markOf(verdict.entry) } : change;
  }),
});

/** Holds the gateway's final state against the ledger. Gives the deeds that were accepted. */
export async function checkPromises(scene: Scene) {
  const { gateway, office, ledger } = scene;
  await noteAlerts(scene);
  await noteApprovals(scene, 'ended');
  const verdicts = await readVerdicts(gateway);
  const stored = await Promise.all([...office.tasks.keys()].map(gateway.erp.task));
  const files = stored.map((file) => withTimesAsTapped(file, verdicts));
  const verdictsOn = ({ mark }: Deed) => verdicts.filter(({ entry }) => markOf(entry) === mark);
  const accepted = [...ledger.deeds.values()].filter((deed) =>
    verdictsOn(deed).some(({ refusal }) => !refusal),
  );
  const outcome = { files: new Map(files.map((file) => [file.id, file])), verdictsOn, accepted };

  for (const [promise, check] of checks) {
    for (const breach of check(scene, outcome)) ledger.breaches.push(`Promise ${promise}: ${breach}`);
  }
  return accepted;
}
