import { isDeepStrictEqual } from 'node:util';
import { password } from '../support/api';
import { dayMs, minuteMs } from '../support/clock';
import { readRefusals } from './people';
import { userOf, type FieldPhone, type Scene } from './scene';
import { watchScreen } from './watch';

/** The longest backoff, after the longest timeout, for the records and then for the files. */
const patienceMs = 23 * minuteMs;

function unsentOn({ client }: FieldPhone) {
  const { unsentEntries, unsentFiles } = client.sync.get();
  return unsentEntries + unsentFiles;
}

const isActive = (phone: FieldPhone) => phone.client.session.get().state === 'active';

const liftBlocks = ({ gateway }: Scene) =>
  gateway.query(`update devices set unbound_at = bound_at where status = 'blocked'`);

async function signIn(scene: Scene, { client }: FieldPhone, user: string) {
  // A block that the network held back can still arrive after the faults have stopped.
  await liftBlocks(scene);
  const result = await scene.timeline.until(client.signIn(user, password));
  if (!result.ok) throw new Error(`${user} could not sign in: ${result.reason}`);
}

/** Lets each phone drain as one of its users, who does nothing but sign in whenever the app asks. */
async function drainAs(scene: Scene, users: Map<FieldPhone, string>) {
  const { timeline, phones } = scene;
  do {
    for (const [phone, user] of users) {
      if (!isActive(phone) || userOf(phone) !== user) await signIn(scene, phone, user);
    }
    await timeline.pass(patienceMs, () => !phones.every(isActive) || !phones.some(unsentOn));
    // A phone in a pocket hears of a restore only when the system next wakes it.
    if (scene.ledger.restores > 0) for (const { client } of phones) await timeline.until(client.drain());
  } while (!phones.every(isActive));
}

async function compareScreens(scene: Scene, phone: FieldPhone, user: string) {
  const { gateway, timeline, office, ledger } = scene;
  const { client } = phone;
  if (!(await timeline.until(client.syncNow())).ok) await signIn(scene, phone, user);
  const shown = client.tasks.get().map(({ file }) => file.id);
  for (const id of new Set([...office.taskIdsOf(user), ...shown])) {
    const stored = await gateway.erp.task(id);
    const file: Record<string, unknown> | undefined = client.task(id).get()?.file as never;
    const disagree = (how: string) => ledger.breaches.push(`Promise 2: ${user}'s phone ${how}`);
    if (!office.taskIdsOf(user).includes(id)) disagree(`still shows ${id}`);
    else if (!file && stored.status !== 'completed') disagree(`lacks ${id}`);
    for (const [field, value] of Object.entries(stored)) {
      // The ERP's later edits of a site are not sent out with its completed tasks.
      if (stored.status === 'completed' && (field === 'client' || field === 'elevators')) continue;
      if (file && !isDeepStrictEqual(file[field], value))
        disagree(`has ${field} of ${id} as ${JSON.stringify(file[field])}, not ${JSON.stringify(value)}`);
    }
  }
}

/** Gives everyone a turn on their phone, those who are signed in first. Gives those whose queues did not drain. */
async function drainAll(scene: Scene) {
  const turns = scene.phones.map(
    (phone) => [phone, [...new Set([userOf(phone) ?? phone.users[0]!, ...phone.users])]] as const,
  );
  const stuck = new Set<string>();
  for (const turn of [0, -1]) {
    const users = new Map(turns.map(([phone, inOrder]) => [phone, inOrder.at(turn)!]));
    await drainAs(scene, users);
    for (const [phone, user] of users) stuck[unsentOn(phone) > 0 ? 'add' : 'delete'](user);
    // Comparing syncs by hand, which would hide a queue that does not drain by itself.
    if (stuck.size > 0 && scene.ledger.restores === 0) break;
    for (const [phone, user] of users) {
      await compareScreens(scene, phone, user);
      watchScreen(scene, phone);
      readRefusals(scene, phone);
    }
  }
  return [...stuck];
}

/** Stops the faults, lifts the blocks, and checks promise 2. */
export async function calmDown(scene: Scene) {
  const { timeline, ledger, trace } = scene;
  trace('faults stop');
  scene.calm = true;
  await liftBlocks(scene);
  await timeline.pass(minuteMs, () => scene.phones.every((phone) => !phone.isAlive() || !phone.busy));
  for (const phone of scene.phones) if (!phone.isAlive()) await timeline.until(phone.restart());

  let stuck = await drainAll(scene);
  if (ledger.restores > 0) {
    // Copies may have waited for one another across a shared phone.
    if (stuck.length > 0) stuck = await drainAll(scene);
    // What the gateway can never take back is tried for 7 days, and then listed as refused.
    if (stuck.length > 0) {
      trace('nine days pass');
      timeline.skip(9 * dayMs);
      stuck = await drainAll(scene);
    }
  }
  for (const user of stuck) ledger.breaches.push(`Promise 2: ${user}'s queue did not drain`);
}
