import type { LoginReply, SyncReply } from '@emt/domain';
import { entriesIn, type Link, type Sent } from '../engine/links';
import { markOf } from './ledger';
import { noteApprovals } from './records';
import { doubtCopiesOf, userOf, type FieldPhone, type Scene } from './scene';

// Promise 4 has to hold at every moment, so it is checked on each request and after each step.

/** Listens at the gateway's end of a link. */
export function wiretap(scene: Scene, link: Link): Link {
  const { ledger, office } = scene;
  const ownerOfToken = new Map<string, string>();
  const authorOfRecord = new Map<string, string | undefined>();

  async function listen(sent: Sent, reply: Response) {
    const caller = ownerOfToken.get(sent.headers.Authorization ?? '') ?? 'nobody';
    const leak = (what: string) => ledger.breaches.push(`Promise 4: ${caller} ${what}`);
    const entries = entriesIn(sent);
    for (const entry of entries) {
      const author = ledger.deeds.get(markOf(entry))?.by;
      if (author !== caller) leak(`sent ${author}'s ${entry.entity}`);
      if (entry.op === 'upsert') authorOfRecord.set(entry.entityId, author);
    }
    const { pathname, searchParams } = sent.url;
    if (pathname === '/media' && authorOfRecord.get(searchParams.get('id')!) !== caller)
      leak('sent a file without having sent its record');
    if (!reply.ok) return;

    if (pathname === '/login') {
      const { token, employee }: LoginReply = await reply.clone().json();
      ownerOfToken.set(`Bearer ${token}`, employee.id);
    } else if (pathname === '/sync') {
      const { tasks }: SyncReply = await reply.clone().json();
      for (const { id } of tasks) if (!office.taskIdsOf(caller).includes(id)) leak(`pulled ${id}`);
    } else if (entries.some((entry) => entry.entity === 'statusChange' && entry.payload.to === 'completed')) {
      await scene.timeline.real(() => noteApprovals(scene, 'pushed'));
    }
  }

  return (sent, forward) =>
    link(sent, async () => {
      const reply = await forward({ ...sent, headers: { ...sent.headers, 'Accept-Encoding': 'identity' } });
      await listen(sent, reply);
      return reply;
    });
}

export function watchScreen(scene: Scene, phone: FieldPhone) {
  const { ledger, office } = scene;
  const { tasks, stubs, refused, sync } = phone.client;
  const user = userOf(phone) ?? 'nobody';
  const shown = [...tasks.get().map(({ file }) => file.id), ...stubs.get().map(({ taskId }) => taskId)];
  for (const id of shown)
    if (!office.hasEverSeen(user, id)) ledger.breaches.push(`Promise 4: ${user} was shown ${id}`);
  for (const { by, told, mark } of sync.get().unsentEntries === 0 ? ledger.deeds.values() : [])
    if (by === user && told === 'saved') ledger.shownAsSent.add(mark);
  for (const { entry } of refused.get()) {
    if (ledger.deeds.get(markOf(entry))?.by !== user)
      ledger.breaches.push(`Promise 4: ${user} was shown another's refused ${entry.entity}`);
  }
}

/** Whoever is signed out, by themselves or by the gateway, has their copies wiped. */
export function watchSession(scene: Scene, phone: FieldPhone) {
  const { client } = phone;
  let last = userOf(phone);
  client.session.subscribe(() => {
    if (last && userOf(phone) !== last) doubtCopiesOf(scene, [last]);
    last = userOf(phone);
  });
}
