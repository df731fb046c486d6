import { expect } from '@playwright/test';
import type { Device } from './device';
import { findersOf } from './finders';

/** A device with the steps that people take in the app. */
export function phoneOn(device: Device) {
  const find = findersOf(device);

  async function trySignIn({ employeeCode, password }: { employeeCode: string; password: string }) {
    await find.field('signIn.employeeId').fill(employeeCode);
    await find.field('signIn.password').fill(password);
    await find.button('signIn.submit').click();
  }

  return {
    ...device,
    ...find,
    trySignIn,
    async signIn(employee: Parameters<typeof trySignIn>[0]) {
      await trySignIn(employee);
      await expect(device.page.getByRole('tablist').first()).toBeVisible();
    },
    /** On Settings. */
    pendingCount: device.page.getByRole('status', { name: device.t('settings.pending') }),
    async backToTabs() {
      while (await find.tab('tab.Settings').isHidden()) await find.button('common.back').click();
    },
    /** Opens a task that awaits this supervisor's approval. */
    async review(clientName: string) {
      await find.tab('tab.Approvals').click();
      await find.named(clientName).click();
    },
  };
}

export type Phone = ReturnType<typeof phoneOn>;
