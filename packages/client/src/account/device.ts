import type { Preferences, Session } from '../api';
import type { Ports } from '../ports';
import { openStore, type Store, type Writes } from '../store/store';

interface StoredPreferences extends Preferences {
  /** Someone chose the language here, and the gateway has not heard of it yet. */
  languageUnsent: boolean;
}

/** Someone who has signed in on this phone. */
export interface Tenant {
  employeeId: string;
  /** Names their database, media folder and token. The ERP's id may be any text, so it cannot. */
  storeName: string;
  /** False from a sign-in until the wipe after it has finished, so that a wipe that was cut short is done again. */
  wiped: boolean;
}

interface Tables {
  session: Session;
  touchedAtMs: number;
  preferences: StoredPreferences;
  tenants: Tenant;
}

/** The id of the one row in each table but `tenants`. */
export const current = 'current';

/** What belongs to the phone, whoever is signed in. */
export interface Device {
  installId: string;
  store: Store<Tables>;
}

const defaultPreferences: StoredPreferences = {
  language: null,
  videosOnWifiOnly: false,
  languageUnsent: false,
};

export const preferencesOf = (device: Device | undefined): StoredPreferences =>
  device?.store.get('preferences', current) ?? defaultPreferences;

export const setPreferences = (
  device: Device,
  writes: Writes<Tables>,
  change: Partial<StoredPreferences>,
): void => writes.put('preferences', current, { ...preferencesOf(device), ...change });

/** Each employee's token has a name of its own, so that no crash can pair it with another's store. */
export const tokenName = ({ storeName }: Tenant): string => `token.${storeName}`;

async function installIdOf({ secrets, newId }: Ports): Promise<string> {
  const known = await secrets.get('installId');
  if (known !== null) return known;
  const installId = newId();
  await secrets.set('installId', installId);
  return installId;
}

export async function openDevice(ports: Ports, onChange: () => void): Promise<Device> {
  // SQLite is slow to start, so it does not wait for the secure store.
  const opening = ports.openDatabase('device').then((db) => openStore<Tables>(db, { onChange }));
  const reading = installIdOf(ports);
  await Promise.allSettled([opening, reading]);
  const store = await opening;
  try {
    return { installId: await reading, store };
  } catch (fault) {
    await store.close();
    throw fault;
  }
}
