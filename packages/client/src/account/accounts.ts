import { loginReplySchema, type LoginReply } from '@emt/domain';
import type { Result, Session } from '../api';
import { command, jsonBody, readJson, request } from '../gateway/request';
import type { Ports } from '../ports';
import { attempt, done, fail } from '../result';
import { createSerial } from '../store/serial';
import { openStorage } from '../store/storage';
import { openWorkspace, type Host, type Workspace } from '../workspace';
import {
  current,
  openDevice,
  preferencesOf,
  setPreferences,
  tokenName,
  type Device,
  type Tenant,
} from './device';
import { createSession, type Credentials, type EndedBecause, type LiveSession } from './session';

/** The signed-in employee, with their own token and their own store. */
export interface Seat {
  tenant: Tenant;
  session: LiveSession;
  workspace: Workspace;
}

/** Who is signed in. Every change of that takes its turn, so a late reply cannot undo a newer sign-in. */
export interface Accounts {
  start: () => Promise<void>;
  stop: () => Promise<void>;
  signIn: (employeeCode: string, password: string) => Promise<Result>;
  signOut: () => Promise<Result>;
  /** Resolves once the changes that are under way have been made. */
  settled: () => Promise<void>;
  device: () => Device | undefined;
  seat: () => Seat | undefined;
  session: () => Session;
}

export function createAccounts(ports: Ports, host: Host & { seated: (seat: Seat) => void }): Accounts {
  const inTurn = createSerial();
  let device: Device | undefined;
  let seat: Seat | undefined;
  let signedOut: Session = { state: 'signed_out', because: null };

  async function openSeat(on: Device, tenant: Tenant, credentials: Credentials): Promise<Seat> {
    const session = createSession(ports, on, credentials, {
      changed: host.changed,
      rejected: (token, reason) =>
        void inTurn(async () => {
          if (seat?.session.token() !== token) return;
          if (reason === 'session_expired') seat.session.expire();
          else await end(reason);
        }),
    });
    return { tenant, session, workspace: await openWorkspace(ports, tenant.storeName, session, host) };
  }

  function take(taken: Seat): void {
    seat = taken;
    host.changed();
    host.seated(taken);
  }

  /** Wipes everyone but the signed-in employee. What fails now is tried again at the next start. */
  async function wipeOthers({ store }: Device): Promise<void> {
    for (const tenant of store.all('tenants')) {
      if (tenant.wiped || tenant.employeeId === seat?.tenant.employeeId) continue;
      const forgotten = await attempt(ports, () => ports.secrets.set(tokenName(tenant), ''));
      await attempt(ports, async () => {
        const storage = await openStorage(ports, tenant.storeName);
        const { empty } = await storage.wipe().finally(() => storage.store.close());
        if (empty) await ports.deleteDatabase?.(tenant.storeName);
        const row = { ...tenant, wiped: forgotten.ok };
        await store.commit((writes) => writes.put('tenants', tenant.employeeId, row));
      });
    }
  }

  /** On a full disk it still holds, because a stored session counts for nothing once its token is forgotten. */
  async function end(because: EndedBecause): Promise<void> {
    const [on, left] = [device, seat];
    if (!on || !left) return;
    seat = undefined;
    signedOut = { state: 'signed_out', because };
    host.changed();
    const closed = attempt(ports, left.workspace.close);
    await attempt(ports, () =>
      on.store.commit((writes) => {
        writes.put('session', current, signedOut);
        setPreferences(on, writes, { languageUnsent: false });
      }),
    );
    await closed;
    await wipeOthers(on);
  }

  /** Signing out works offline, so it does not wait to hear that the gateway has ended the session too. */
  async function leave(): Promise<Result> {
    void seat?.session.send(command('/logout'));
    await end(null);
    return done;
  }

  async function admit(on: Device, { token, employee, company }: LoginReply): Promise<void> {
    if (seat && seat.tenant.employeeId !== employee.id) await leave();
    const storeName = on.store.get('tenants', employee.id)?.storeName ?? `employee-${ports.newId()}`;
    const tenant = { employeeId: employee.id, storeName, wiped: false };
    const session = { state: 'active', employee, company } as const;
    const credentials = { session, token, touchedAtMs: ports.clock.nowMs() };

    await ports.secrets.set(tokenName(tenant), token);
    await on.store.commit((writes) => {
      writes.put('tenants', employee.id, tenant);
      writes.put('session', current, session);
      writes.put('touchedAtMs', current, credentials.touchedAtMs);
      if (!preferencesOf(on).languageUnsent) setPreferences(on, writes, { language: employee.language });
    });
    seat?.session.renew(credentials);
    take(seat ?? (await openSeat(on, tenant, credentials)));
  }

  async function resume(on: Device): Promise<Seat | undefined> {
    const session = on.store.get('session', current) ?? signedOut;
    if (session.state === 'signed_out') {
      signedOut = session;
      return undefined;
    }
    const tenant = on.store.get('tenants', session.employee.id);
    const token = tenant && (await ports.secrets.get(tokenName(tenant)));
    if (!tenant || !token) return undefined;
    return openSeat(on, tenant, { session, token, touchedAtMs: on.store.get('touchedAtMs', current) ?? 0 });
  }

  async function shut(on: Device | undefined): Promise<void> {
    const left = seat;
    device = seat = undefined;
    host.changed();
    await left?.workspace.close();
    await on?.store.close();
  }

  return {
    start: () =>
      inTurn(async () => {
        if (device) return;
        const opened = await openDevice(ports, host.changed);
        try {
          seat = await resume(opened);
          device = opened;
          host.changed();
          await seat?.workspace.storage.store.readRest();
        } catch (fault) {
          await shut(opened);
          throw fault;
        }
        if (seat) host.seated(seat);
        await wipeOthers(opened);
      }),

    stop: () => inTurn(() => shut(device)),

    signIn: (employeeCode, password) =>
      inTurn(async () => {
        const on = device;
        if (!on) return fail('not_saved');
        const reply = await request(ports, {
          path: '/login',
          body: jsonBody({ employeeCode, password, model: ports.deviceModel }),
          headers: { 'X-Install-Id': on.installId },
          read: readJson(loginReplySchema),
        });
        if (reply.ok) return attempt(ports, () => admit(on, reply.value));
        if (reply.reason === 'device_blocked') await end(reply.reason);
        return reply;
      }),

    signOut: () => inTurn(leave),
    settled: () => inTurn(() => undefined),
    device: () => device,
    seat: () => seat,
    session: () => seat?.session.get() ?? signedOut,
  };
}
