import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Every gateway in a process names its schemas in zod's one registry, so this file needs a process to itself. */
const reference = 'apps/gateway/src/reference/reference.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{packages,apps/gateway,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/bundles/**', reference],
          // Loading the gateway takes longer than most files run.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'reference', include: [reference] } },
    ],
    // More would use up the connections of a PostgreSQL with default settings.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
