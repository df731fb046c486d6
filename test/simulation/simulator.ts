import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { backUp } from '../engine/backup';
import { createPhone } from '../engine/phone';
import { createTimeline } from '../engine/timeline';
import { createEnvironment } from '../support/environment';
import { startGateway } from '../support/gateway';
import { calmDown } from './calm';
import { chooseFaults, faultyLink } from './faults';
import { createLedger } from './ledger';
import { openOffice, supervisor, technicians } from './office';
import { usePhone } from './people';
import { checkPromises } from './promises';
import { createRandom } from './random';
import type { FieldPhone, Scene } from './scene';
import { watchScreen, wiretap } from './watch';

function addPhone(scene: Scene, folder: string, users: string[]) {
  const { gateway, timeline, random } = scene;
  const phone: FieldPhone = Object.assign(
    createPhone({ gatewayUrl: gateway.url, timeline, folder: join(folder, users[0]!), newId: random.uuid }),
    { users, busy: false, offlineUntilMs: 0, bodyLimitBytes: Infinity, stepsToLive: Infinity },
  );
  phone.link = wiretap(scene, faultyLink(scene, phone, random.pick([0, 0.1, 0.3])));
  phone.onStep = () => {
    if (scene.calm) return;
    if (--phone.stepsToLive === 0) {
      scene.trace(`${users[0]}'s phone is killed`);
      phone.kill();
    }
    // Slow storage lets taps, replies and timers fall between the statements of a commit.
    if (random.chance(0.03)) return timeline.sleep(random.between(1, 500));
  };
  scene.phones.push(phone);
  usePhone(scene, phone);
}

async function workTheDay(scene: Scene) {
  const { random, timeline, phones, trace } = scene;
  const faults = chooseFaults(scene);
  for (let steps = random.between(100, 250); steps > 0; steps--) {
    const phone = random.pick(phones);
    if (faults.length > 0 && random.chance(0.12)) {
      const [name, fault] = random.pick(faults);
      trace(`${name} (${phone.users[0]}'s phone)`);
      await fault(phone);
    } else {
      usePhone(scene, phone);
    }
    await timeline.pass(random.chance(0.04) ? random.between(2000, 15_000) : random.between(1, 600));
    for (const each of phones) watchScreen(scene, each);
  }
}

/** One gateway and database, on which any number of seeds run one after another. */
export async function startSimulator() {
  let timeline = createTimeline();
  const environment = await createEnvironment();
  // PostgreSQL itself never crashes here, so waiting for its disk would only cost time.
  const setUp = new pg.Client(environment.variables.DATABASE_URL);
  await setUp.connect();
  await setUp
    .query(`alter database ${setUp.database} set synchronous_commit = off`)
    .finally(() => setUp.end());
  const gateway = await startGateway({
    environment,
    clock: { nowMs: () => timeline.nowMs() },
    // The limit counts real minutes, in which simulated days pass.
    variables: { REQUESTS_PER_MINUTE: '1000000' },
  });
  const empty = await backUp(gateway);

  async function run(seed: number) {
    timeline = createTimeline();
    await empty();
    await gateway.query('update sync_epoch set restored_at = null');
    const random = createRandom(seed);
    const startMs = timeline.nowMs();
    const lines: string[] = [];
    const scene: Scene = {
      gateway,
      timeline,
      random,
      office: await openOffice(gateway, random),
      ledger: createLedger(),
      phones: [],
      calm: false,
      trace: (line) => lines.push(`${((timeline.nowMs() - startMs) / 1000).toFixed(3)} ${line}`),
    };
    const folder = mkdtempSync(join(tmpdir(), 'emt-simulation-'));
    try {
      for (const users of [[supervisor], technicians.slice(0, 1), technicians.slice(1)])
        addPhone(scene, folder, users);
      await timeline.settle();
      await workTheDay(scene);
      await calmDown(scene);
      const accepted = await checkPromises(scene);
      const surprises = scene.phones
        .flatMap(({ faults }) => faults.map(String))
        .filter((fault) => !/disk is full|ENOSPC|store is closed/.test(fault))
        .map((fault) => `The engine threw ${fault}`);
      const { breaches, approved, restores } = scene.ledger;
      return {
        breaches: [...new Set([...breaches, ...surprises])],
        trace: lines,
        accepted,
        approvals: approved.size,
        restores,
      };
    } finally {
      for (const phone of scene.phones) phone.kill();
      rmSync(folder, { recursive: true });
    }
  }

  return { run, stop: () => gateway.stop().then(environment.remove) };
}
