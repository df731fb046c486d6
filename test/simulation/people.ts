import {
  components,
  holdReasons,
  isFrozen,
  milestoneKinds,
  missingForSubmit,
  openFindings,
  severities,
  templateOf,
  type TaskFile,
} from '@emt/domain';
import { password } from '../support/api';
import { markOf } from './ledger';
import { supervisor } from './office';
import type { Random } from './random';
import { userOf, waitFor, type FieldPhone, type Scene } from './scene';
import { tapsOn, type Taps } from './taps';
import { watchSession } from './watch';

function takeNextStep(file: TaskFile, taps: Taps) {
  const [missing] = missingForSubmit(file);
  if (missing?.kind === 'check_in') return taps.checkIn();
  if (file.status === 'assigned') return taps.move('start');
  switch (missing?.kind) {
    case 'scan':
      return taps.scan(file.elevators.find(({ id }) => id === missing.elevatorId)!.qrCode);
    case 'media':
      return taps.photograph(missing.phase);
    case 'answer':
      return taps.answer(
        missing.elevatorId,
        templateOf(file)!.items.find(({ key }) => key === missing.itemKey)!,
      );
    case 'check_out':
      return taps.checkOut();
    default:
      return taps.move('submit');
  }
}

function doSomethingElse(random: Random, file: TaskFile, taps: Taps) {
  const elevatorId = random.pick(file.elevatorIds);
  const item = random.pick(templateOf(file)!.items);
  const note = `Written at ${taps.mark}`;
  const raised = file.findings.filter(({ answer }) => !answer);
  const withOne = <Row>(rows: Row[], use: (row: Row) => void) =>
    rows.length > 0 ? [() => use(random.pick(rows))] : [];

  random.pick([
    taps.checkIn,
    () => taps.scan('A sticker of some other company'),
    () => taps.answer(elevatorId, item),
    () => taps.answer(elevatorId, item),
    () => taps.clearAnswer(elevatorId, item),
    () => taps.photograph(random.pick(['before', 'after'])),
    () => taps.record('workNote', { text: note }, { slot: `${file.id} ${file.assigneeId}` }),
    () =>
      taps.record('finding', {
        elevatorId,
        component: random.pick(components),
        severity: random.pick(severities),
        note,
      }),
    () => taps.record('serviceState', { elevatorId, outOfService: random.chance(0.5) }),
    () => taps.record('hold', { reason: random.pick(holdReasons), note }),
    () => taps.record('milestone', { kind: random.pick(milestoneKinds) }),
    () => taps.record('part', { name: 'Door roller', quantity: random.between(1, 9), elevatorId }),
    () => taps.record('signature', { name: 'The caretaker', strokes: [[0, 0, random.between(1, 600), 40]] }),
    ...withOne(raised, (finding) => taps.photograph('finding', finding)),
    ...withOne(openFindings(file), ({ id, at, taskId }) =>
      taps.record(
        'repair',
        { findingId: id },
        { leaves: { in: 'repairs', fields: { at: taps.mark } }, partOf: taskId === file.id ? at : undefined },
      ),
    ),
    ...withOne(file.media, ({ id, capturedAt }) => taps.remove('media', id, capturedAt)),
    ...withOne(raised, ({ id, at }) => taps.remove('finding', id, at)),
    ...withOne(file.repairs, ({ id, at }) => taps.remove('repair', id, at)),
    ...withOne(file.parts, ({ id, at }) => taps.remove('part', id, at)),
    ...withOne(file.signatures, ({ id, at }) => taps.remove('signature', id, at)),
  ])();
}

export function readRefusals({ ledger }: Scene, { client }: FieldPhone) {
  for (const { entry } of client.refused.get()) ledger.listedAsRefused.add(markOf(entry));
}

/** Whoever holds the phone does the one thing that comes next. */
export function usePhone(scene: Scene, phone: FieldPhone) {
  const { random, ledger, trace } = scene;
  if (!phone.isAlive()) {
    trace(`${phone.users[0]}'s phone starts`);
    waitFor(phone, phone.restart().catch(phone.kill));
    watchSession(scene, phone);
    return phone.client.signals.foreground(random.chance(0.7));
  }
  if (phone.busy || ledger.deeds.has(new Date(phone.nowMs()).toISOString())) return;

  const { client } = phone;
  client.signals.touched();
  const user = userOf(phone) ?? random.pick(phone.users);
  const { state } = client.session.get();
  if (state === 'signed_out' || (state === 'expired' && random.chance(0.3))) {
    trace(`${user} signs in`);
    return waitFor(phone, client.signIn(user, password));
  }

  const [refused] = client.refused.get();
  if (refused && random.chance(0.2)) {
    readRefusals(scene, phone);
    return waitFor(phone, client.dismissRefused(refused.entry.id));
  }

  const open = client.tasks
    .get()
    .filter(({ file }) => (user === supervisor ? file.status === 'awaiting_approval' : !isFrozen(file)));
  if (open.length === 0 || random.chance(0.03)) return random.chance(0.3) && void client.syncNow();
  // People mostly finish what they have begun.
  const view = (random.chance(0.85) && open.find(({ file }) => file.visits.length > 0)) || random.pick(open);
  const taps = tapsOn(scene, phone, view);
  if (user === supervisor) taps.move(random.pick(['approve', 'return']));
  else if (random.chance(0.6)) takeNextStep(view.file, taps);
  else doSomethingElse(random, view.file, taps);
}
