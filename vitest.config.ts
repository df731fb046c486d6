import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/gateway,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/bundles/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
