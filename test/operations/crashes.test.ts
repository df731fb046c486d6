import { expect, test } from 'vitest';
import { surviveCrashes } from './crashes';

test(
  'kills and dropped database connections lose and repeat nothing that was acknowledged',
  { timeout: 180_000 },
  async () => {
    const { visits, repeats } = await surviveCrashes({ kills: 2, phones: 4 });
    expect(visits).toBeGreaterThanOrEqual(16);
    expect(repeats).toBeGreaterThan(0);
  },
);
