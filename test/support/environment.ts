import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';

export const erpKey = 'an-erp-key-that-is-only-for-tests-0123';
export const managementNumber = '+966500000001';

/** An empty database and media volume, with the variables that point a gateway at them. */
export async function createEnvironment() {
  const name = `emt_test_${randomBytes(8).toString('hex')}`;
  const variables = {
    DATABASE_URL: await ensureDatabase(name),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'emt-media-')),
    PORT: '0',
    JWT_SECRET: randomBytes(32).toString('hex'),
    ERP_API_KEY: erpKey,
    COMPANY_NAME: 'Najd Elevators',
    MANAGEMENT_WHATSAPP: managementNumber,
    WHATSAPP_TOKEN: 'test-token',
    WHATSAPP_PHONE_NUMBER_ID: '100200300',
    WHATSAPP_APP_SECRET: 'test-app-secret',
    WHATSAPP_VERIFY_TOKEN: 'test-verify-token',
    // Browsers and fetch refuse port 1 without connecting, so a test that sets up no server reaches nothing.
    WHATSAPP_BASE_URL: 'http://127.0.0.1:1',
    MAP_TILE_URL: 'http://127.0.0.1:1/{z}/{x}/{y}.png',
  };
  return {
    variables,
    async remove() {
      await dropDatabase(name);
      await rm(variables.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

export type Environment = Awaited<ReturnType<typeof createEnvironment>>;
