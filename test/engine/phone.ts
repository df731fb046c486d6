import { randomUUID } from 'node:crypto';
import { createClient, type Client, type Ports, type Secrets } from '@emt/client';
import type { Language, TaskNotification } from '@emt/domain';
import { createDisk } from './disk';
import { working, type Link, type Sent } from './links';
import type { Timeline } from './timeline';

interface Options {
  gatewayUrl: string;
  timeline: Timeline;
  folder: string;
  newId?: () => string;
}

const never = () => new Promise<never>(() => undefined);

/** A real engine on Node's ports, in a device that can be killed, cut off or given a wrong clock. */
export function createPhone({ gatewayUrl, timeline, folder, newId = randomUUID }: Options) {
  const disk = createDisk(folder);
  const vault = new Map<string, string>();
  const secrets: Secrets = {
    get: async (name) => vault.get(name) ?? null,
    set: async (name, value) => void vault.set(name, value),
  };
  let process = { alive: false };

  const forward = ({ url, headers, body }: Sent) =>
    timeline.real(async () => {
      const response = await fetch(url, { method: body ? 'POST' : 'GET', headers, body });
      return new Response(await response.arrayBuffer(), response);
    });

  function launch(): Client {
    const own = (process = { alive: true });

    /** Once the process is dead, no call of its own takes effect or returns. */
    function guard<Args extends unknown[], Value>(call: (...args: Args) => Promise<Value>) {
      return async (...args: Args) => {
        if (own.alive) await phone.onStep();
        const value = await (own.alive ? call(...args) : never());
        if (own.alive) await phone.onStep();
        return own.alive ? value : never();
      };
    }
    const guardAll = <Port extends object>(port: Port) =>
      Object.fromEntries(Object.entries(port).map(([name, call]) => [name, guard(call)])) as Port;

    const ports: Ports = {
      gatewayUrl,
      deviceModel: 'Test phone',
      newId,
      fetch: guard(async (url, init) => {
        const { headers, body } = init as Pick<Sent, 'headers' | 'body'>;
        const sent = { url: new URL(String(url)), headers, body, atMs: timeline.nowMs() };
        phone.sent.push(sent);
        return phone.link(sent, (changed = sent) => forward(changed));
      }),
      openDatabase: guard(async (name) => guardAll(await disk.openDatabase(name))),
      deleteDatabase: guard(disk.deleteDatabase),
      files: guardAll(disk.files),
      secrets: guardAll<Secrets>({
        get: (name) => secrets.get(name),
        set: (name, value) => secrets.set(name, value),
      }),
      clock: {
        nowMs: phone.nowMs,
        after: (delayMs, run) => timeline.after(delayMs, () => own.alive && run()),
      },
      notify: guard(
        async (notification, language) => void phone.notified.push({ ...notification, language }),
      ),
      reportFault: (fault) => phone.faults.push(fault),
    };
    return createClient(ports);
  }

  const phone = {
    client: undefined as unknown as Client,
    disk,
    secrets,
    vault,
    link: working as Link,
    sent: [] as Sent[],
    notified: [] as (TaskNotification & { language: Language })[],
    faults: [] as unknown[],
    clockErrorMs: 0,
    nowMs: (): number => timeline.nowMs() + phone.clockErrorMs,
    /** Called before and after each use of a port. */
    onStep: (): Promise<void> | void => undefined,
    isAlive: () => process.alive,
    kill() {
      process.alive = false;
      disk.dropConnections();
    },
    /** Kills the app if it is running, and opens it. */
    restart(): Promise<void> {
      phone.kill();
      phone.client = launch();
      return phone.client.start();
    },
  };
  return phone;
}

export type TestPhone = ReturnType<typeof createPhone>;
