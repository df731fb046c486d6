import '../src/platform/native/polyfills';

import { randomUUID } from 'node:crypto';
import { createClient, type Database } from '@emt/client';
import type { Point } from '@emt/domain';
import sqlite from 'node-sqlite3-wasm';
import { View } from 'react-native';
import { App } from '../src/app';
import { createNativeAdapters } from '../src/platform/native/adapters';
import { fileInCache } from './file-system';

/** expo-sqlite cannot open a database under Jest. */
async function openDatabase(): Promise<Database> {
  const db = new sqlite.Database();
  return {
    exec: async (sql) => db.exec(sql),
    run: async (sql, params) => void db.run(sql, params),
    all: async (sql, params) => db.all(sql, params),
    close: async () => db.close(),
  };
}

const granted = async () => 'granted' as const;

/** Composes the app as the phone's entry does, with stand-ins for the network, SQLite, the satellites and the lens. */
export function createTestApp(fetch: typeof globalThis.fetch, position: Point) {
  const { ports, platform } = createNativeAdapters();
  const faults: unknown[] = [];
  let shots = 0;

  const client = createClient({
    ...ports,
    fetch,
    openDatabase,
    newId: randomUUID,
    reportFault: (fault) => faults.push(fault),
  });
  const locator = {
    requestPermission: granted,
    sample: async () => ({ ...position, accuracyM: 8, mocked: false }),
  };
  const camera = {
    requestPermission: granted,
    Scanner: (props) => <View testID="scanner" {...props} />,
    capture: {
      launch: async (kind) => ({
        kind,
        uri: fileInCache('shot.jpg', `photo ${++shots}`).uri,
        durationS: null,
      }),
    },
  };
  return { client, faults, app: <App client={client} platform={{ ...platform, locator, camera }} /> };
}
