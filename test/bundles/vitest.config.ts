import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because three cold exports take minutes.
export default defineConfig({
  test: { include: ['test/bundles/*.test.ts'], testTimeout: 60_000, hookTimeout: 900_000 },
});
