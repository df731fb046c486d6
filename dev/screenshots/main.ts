// Retakes the README's pictures from a demo of its own, which it removes afterwards.

import { chromium } from '@playwright/test';
import { chromiumOptions } from '../chromium';
import { loopbackUrl } from '../listen';
import { startChild } from '../run/child';
import { readDevSettings } from '../run/settings';
import { removeStore } from '../run/store';
import { checkPorts } from '../run/preflight';
import { tour } from './tour';

const env = { PORT: '4790' };
const settings = readDevSettings(env);
const { ports } = settings;
const baseURL = loopbackUrl(ports.page);

await checkPorts(settings);
const browser = await chromium.launch(chromiumOptions());
const dev = startChild('tsx/cli', ['dev/main.ts', '--fresh'], {
  env,
  stdio: ['ignore', 'ignore', 'inherit'],
});
try {
  await dev.answers(baseURL);
  const page = await browser.newPage({
    baseURL,
    viewport: { width: 1440, height: 880 },
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(60_000);
  await page.goto('/');
  await tour(page);
} finally {
  await browser.close();
  await dev.stop();
  await removeStore(ports.gateway);
}
