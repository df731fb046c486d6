import { backUp } from '../engine/backup';
import {
  hanging,
  htmlPage,
  losingReplies,
  offline,
  proxyLimit,
  refusing,
  stalling,
  type Link,
} from '../engine/links';
import { dayMs, hourMs } from '../support/clock';
import { supervisor } from './office';
import { noteAlerts, noteApprovals, noteVerdicts } from './records';
import { doubtCopiesOf, waitFor, type FieldPhone, type Scene } from './scene';

/** A network that is always slow, and that spoils a share of the requests. */
export function faultyLink(scene: Scene, phone: FieldPhone, share: number): Link {
  const { random, timeline, trace } = scene;
  const spoilers: Record<string, Link> = {
    'is lost': offline,
    'loses its reply': losingReplies,
    hangs: random.pick([hanging, stalling]),
    'arrives twice': (_sent, forward) => forward().then(() => forward()),
    'arrives again much later'(_sent, forward) {
      timeline.after(random.between(1000, 90_000), forward);
      return forward();
    },
    'arrives only after it failed'(sent, forward) {
      timeline.after(random.between(1000, 90_000), forward);
      return offline(sent, forward);
    },
    'gets a proxy’s 413': htmlPage(413),
    'gets a 503': refusing('unavailable'),
    'gets a 500': refusing('internal'),
    'gets a login page as 200': htmlPage(200),
    'gets a login page as 401': htmlPage(401),
  };

  return async (sent, forward) => {
    if (scene.calm) return forward();
    if (timeline.nowMs() < phone.offlineUntilMs) return offline(sent, forward);
    await timeline.sleep(random.between(10, 600));
    const [fate, link] = random.chance(share)
      ? random.pick(Object.entries(spoilers))
      : ['goes', proxyLimit(phone.bodyLimitBytes)];
    // The gateway's own ids differ from one replay to the next.
    trace(`  ${sent.url.pathname.replace(/[\da-f-]{36}/, ':id')} from ${phone.users[0]}'s phone ${fate}`);
    const reply = await link(sent, forward);
    await timeline.sleep(random.between(10, 600));
    return reply;
  };
}

type Fault = (phone: FieldPhone) => unknown;

function phoneFaults(scene: Scene): Record<string, Fault> {
  const { random, timeline } = scene;
  return {
    kill: (phone) => (phone.stepsToLive = random.between(1, 25)),
    fullDisk(phone) {
      const untilMs = timeline.nowMs() + random.between(1000, 20_000);
      let writesLeft = random.between(0, 4);
      phone.disk.isFull = () => {
        const full = !scene.calm && timeline.nowMs() < untilMs && writesLeft-- <= 0;
        if (full) doubtCopiesOf(scene, phone.users);
        return full;
      };
    },
    clockJump: (phone) => (phone.clockErrorMs = random.pick([-dayMs, -hourMs, 0, hourMs, dayMs])),
    basement(phone) {
      const forMs = random.between(5000, 120_000);
      phone.offlineUntilMs = timeline.nowMs() + forMs;
      // As often as not, the phone is never told.
      if (random.chance(0.5)) return;
      phone.client.signals.network({ connected: false, wifi: false });
      timeline.after(
        forMs,
        () => scene.calm || phone.client.signals.network({ connected: true, wifi: false }),
      );
    },
    smallProxy: (phone) => (phone.bodyLimitBytes = random.pick([5000, 10_000, Infinity])),
    pocket: (phone) => phone.client.signals.foreground(random.chance(0.5)),
    signOut: (phone) => phone.busy || waitFor(phone, phone.client.signOut()),
  };
}

function companyFaults(scene: Scene): Record<string, Fault> {
  const { gateway, random, timeline, phones, ledger, office } = scene;
  const desk = phones.find(({ users }) => users.includes(supervisor))!;
  let restore: (() => Promise<void>) | undefined;

  async function manageDevices(block: boolean) {
    const { online } = desk.client;
    const listed = await online.devices();
    const devices = listed.ok ? listed.value.filter(({ employeeId }) => employeeId !== supervisor) : [];
    const device = devices.find(({ status }) => status === 'blocked') ?? random.pick(devices);
    if (devices.length === 0) return;
    await (block && device.status === 'bound' ? online.blockDevice : online.unbindDevice)(device.id);
  }

  return {
    night: () => ledger.nights++ < 2 && timeline.skip(13 * hourMs),
    block: () => void manageDevices(true),
    unbind: () => void manageDevices(false),
    async backUpOrRestore() {
      if (!restore) return (restore = await backUp(gateway));
      await noteVerdicts(scene);
      await noteAlerts(scene);
      await restore();
      ledger.restores += 1;
      await noteApprovals(scene, 'restored');
      await office.pushAgain();
      if (random.chance(0.5)) restore = undefined;
    },
  };
}

/**
 * Each run has only some kinds of fault, and many of each. With all of them at once little work would get far,
 * and a sign-out would excuse whatever a restore lost.
 */
export const chooseFaults = (scene: Scene): [string, Fault][] =>
  Object.entries({ ...phoneFaults(scene), ...companyFaults(scene), ...scene.office.edits }).filter(() =>
    scene.random.chance(0.4),
  );
