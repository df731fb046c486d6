import { company } from '../demo/company';
import { connectErp, type Erp } from '../demo/erp';
import { seed } from '../demo/seed';
import { startTiles } from '../tiles';
import { startChild } from './child';
import { startMeta, type Meta } from './meta';
import type { DevSettings } from './settings';
import type { Store } from './store';

/** The gateway with the demo company in it, and the services around it. */
export interface Demo {
  id: string;
  erp: Erp;
  meta: Meta;
  stop: () => Promise<void>;
}

export async function startDemo({ host, ports, gatewayUrl }: DevSettings, store: Store): Promise<Demo> {
  const { id, jwtSecret, erpKey, laidOutAtMs } = store.state;
  const [meta, tiles] = await Promise.all([startMeta(gatewayUrl), startTiles()]);
  const variables = {
    ...meta.variables,
    DATABASE_URL: store.databaseUrl,
    DATABASE_CONNECTIONS: '6',
    MEDIA_DIR: store.mediaFolder,
    HOST: host,
    PORT: String(ports.gateway),
    PROCESSES: '1',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    JWT_SECRET: jwtSecret,
    ERP_API_KEY: erpKey,
    COMPANY_NAME: company.name,
    COMPANY_TIME_ZONE: company.timeZone,
    COMPANY_LANGUAGE: 'en',
    MANAGEMENT_WHATSAPP: company.managementNumber,
    MAP_TILE_URL: tiles.url,
    MAP_ATTRIBUTION: 'Made-up streets',
  };

  const nowMs = Date.now();
  await seed(variables, nowMs, laidOutAtMs);
  await store.markLaidOut(nowMs);

  // The folders are named, because the watcher does not see what the gateway's own worker processes import.
  const sources = ['apps/gateway', 'packages/domain', 'packages/i18n'].map(
    (folder) => `--include=${folder}/src`,
  );
  const gateway = startChild(
    'tsx/cli',
    ['watch', '--clear-screen=false', ...sources, 'apps/gateway/src/main.ts'],
    {
      env: variables,
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  await gateway.answers(`${gatewayUrl}/health`);

  return {
    id,
    erp: connectErp(gatewayUrl, erpKey),
    meta,
    async stop() {
      await gateway.stop();
      await Promise.all([meta.stop(), tiles.stop()]);
    },
  };
}
