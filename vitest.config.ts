import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/gateway,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/bundles/**'],
    // Loading the gateway takes longer than most files run.
    isolate: false,
    // More would use up the connections of a PostgreSQL with default settings.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
