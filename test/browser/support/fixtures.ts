import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startTiles } from '../../../dev/tiles';
import { createTeam, type Team } from '../../support/company';
import { startGateway, type TestGateway } from '../../support/gateway';
import { openDevice, type DeviceOptions } from './device';
import { phoneOn, type Phone } from './phone';

const browserApp = resolve(
  process.env.BROWSER_APP_DIR ?? fileURLToPath(new URL('../../../apps/mobile/dist', import.meta.url)),
);

interface PhoneOptions extends DeviceOptions {
  /** Signs this member of the team in, with `language` as their own. */
  as?: Team['technician'];
}

export const test = base.extend<
  { team: Team; openPhone: (options?: PhoneOptions) => Promise<Phone> },
  { gateway: TestGateway; gatewayGroup: string }
>({
  /**
   * Files in a group of their own get a worker, and so a gateway, of their own. Those that wait for management's
   * alerts need one, since that number's messages are paced and other tests leave a backlog.
   */
  gatewayGroup: ['shared', { scope: 'worker', option: true }],

  /** Shared by a worker's tests, which stay apart because each has a team of its own. */
  gateway: [
    async ({ gatewayGroup: _group }, use) => {
      if (!existsSync(join(browserApp, 'index.html')))
        throw new Error(`${browserApp} holds no browser app. Run "npm run build" first.`);
      const tiles = await startTiles();
      const gateway = await startGateway({
        browserApp,
        // Every phone loads the app from the one address, far faster than a depot would.
        variables: { MAP_TILE_URL: tiles.url, REQUESTS_PER_MINUTE: '100000' },
      });
      await use(gateway);
      await Promise.all([gateway.stop(), tiles.stop()]);
    },
    { scope: 'worker' },
  ],

  team: async ({ gateway }, use) => use(await createTeam(gateway)),

  async openPhone({ browser, gateway }, use) {
    const phones: Phone[] = [];
    await use(async ({ as: employee, ...options } = {}) => {
      const phone = phoneOn(await openDevice(browser, gateway.url, options));
      phones.push(phone);
      if (employee && employee.language !== phone.language)
        await phone.page.getByRole('radio', { checked: true }).click();
      if (employee) await phone.signIn(employee);
      return phone;
    });
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(phones.flatMap(({ faults }) => faults)).toEqual([]);
  },
});
