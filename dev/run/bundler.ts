import { createServer } from 'node:http';
import { listen } from '../listen';
import { startChild } from './child';

/** Starts Metro on dev/phone. `built` resolves once the first bundle is ready. */
export async function startBundler(): Promise<{ url: string; built: () => Promise<void> }> {
  const { url, stop: freePort } = await listen(createServer());
  await freePort();
  const { answers } = startChild(
    'expo/bin/cli',
    ['start', 'dev/phone', '--web', '--localhost', '--port', new URL(url).port],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        NODE_ENV: 'development',
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_WEB_SETUP: '0',
      },
    },
  );
  return {
    url,
    async built() {
      const [, bundle = '/'] = /<script src="([^"]+)"/.exec(await answers(url)) ?? [];
      await answers(url + bundle);
    },
  };
}
