import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: process.env.BROWSER_RESULTS_DIR ?? 'test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, because a busy machine must not fail a test. Nothing waits this long when it passes.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
