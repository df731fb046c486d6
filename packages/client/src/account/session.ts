import { limits } from '@emt/domain';
import type { Session } from '../api';
import { command, request, type Send } from '../gateway/request';
import type { Ports } from '../ports';
import { attempt } from '../result';
import type { Account } from '../sync/sync';
import { current, preferencesOf, setPreferences, type Device } from './device';

type SignedIn = Exclude<Session, { state: 'signed_out' }>;
export type EndedBecause = Extract<Session, { state: 'signed_out' }>['because'];

/** A kill forgets at most this much of the person's activity. */
const touchPrecisionMs = 60_000;

export interface Credentials {
  session: SignedIn;
  token: string;
  touchedAtMs: number;
}

/** One employee's session, through any number of expiries and renewals. */
export interface LiveSession extends Account {
  get: () => SignedIn;
  token: () => string;
  /** They claim no activity and stay the same, or a picture would load again each time it is drawn. */
  downloadHeaders: () => Record<string, string>;
  touch: () => void;
  expire: () => void;
  renew: (credentials: Credentials) => void;
}

interface Listeners {
  changed: () => void;
  /** The gateway no longer takes this token. */
  rejected: (token: string, reason: NonNullable<EndedBecause> | 'session_expired') => void;
}

export function createSession(
  ports: Ports,
  device: Device,
  credentials: Credentials,
  listeners: Listeners,
): LiveSession {
  const { clock } = ports;
  let { session, token, touchedAtMs } = credentials;
  let touchSavedAtMs = touchedAtMs;

  const idleMs = (): number => Math.max(0, clock.nowMs() - touchedAtMs);

  /** Changes the stored session only if it is still this one: a sign-out may be ahead in the queue. */
  const save = (change: Partial<SignedIn>): Promise<void> =>
    device.store.commit((writes) => {
      const stored = device.store.get('session', current);
      if (stored && stored.state !== 'signed_out' && stored.employee.id === session.employee.id)
        writes.put('session', current, { ...stored, ...change });
    });

  function expire(): void {
    if (session.state === 'expired') return;
    session = { ...session, state: 'expired' };
    listeners.changed();
    void attempt(ports, () => save({ state: 'expired' }));
  }

  function isExpired(): boolean {
    if (idleMs() >= limits.sessionIdleMs) expire();
    return session.state === 'expired';
  }

  const headers = (idleForMs: number): Record<string, string> => ({
    Authorization: `Bearer ${token}`,
    'X-Install-Id': device.installId,
    'X-Idle-S': String(Math.floor(idleForMs / 1000)),
  });

  const send: Send = async (what) => {
    const sentWith = token;
    const idleForMs = session.state === 'expired' ? limits.sessionIdleMs : idleMs();
    const result = await request(ports, { ...what, headers: { ...what.headers, ...headers(idleForMs) } });
    const reason = result.ok ? null : result.reason;
    if (reason === 'session_expired' || reason === 'session_revoked' || reason === 'device_blocked')
      listeners.rejected(sentWith, reason);
    return result;
  };

  return {
    get: () => session,
    token: () => token,
    employee: () => session.employee,
    downloadHeaders: () => headers(limits.sessionIdleMs - 1000),
    send,
    expire,
    isExpired,

    touch() {
      if (isExpired()) return;
      touchedAtMs = clock.nowMs();
      if (Math.abs(touchedAtMs - touchSavedAtMs) < touchPrecisionMs) return;
      touchSavedAtMs = touchedAtMs;
      void attempt(ports, () =>
        device.store.commit((writes) => writes.put('touchedAtMs', current, touchedAtMs)),
      );
    },

    renew(renewed) {
      ({ session, token, touchedAtMs } = renewed);
    },

    async updateProfile(profile) {
      const updated = { ...session, ...profile };
      if (JSON.stringify(updated) === JSON.stringify(session)) return;
      await save(profile);
      session = { ...session, ...profile };
      listeners.changed();
    },

    async sendLanguage(signal) {
      const { language, languageUnsent } = preferencesOf(device);
      if (!languageUnsent) return;
      const sent = await send({ ...command('/me/language', { language }), signal });
      await device.store.commit((writes) => {
        if (sent.ok && preferencesOf(device).language === language)
          setPreferences(device, writes, { languageUnsent: false });
      });
    },

    notify: (notification) =>
      ports.notify(notification, preferencesOf(device).language ?? session.employee.language),
  };
}
