import { roles } from '@emt/domain';
import { SettingsError } from '@emt/gateway/settings';
import { startPage } from './page/server';
import { startBundler } from './run/bundler';
import { stopChildren } from './run/child';
import { startDemo } from './run/demo';
import { startPhoneOrigin } from './run/phone-origin';
import { checkPorts, explainPostgres } from './run/preflight';
import { readDevSettings } from './run/settings';
import { openStore, removeStore } from './run/store';
import { welcome } from './run/welcome';

const stopping = new AbortController();
stopping.signal.addEventListener('abort', () => void stopChildren().then(() => process.exit()));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());

try {
  const settings = readDevSettings(process.env);
  const { ports, gatewayUrl } = settings;
  await checkPorts(settings);
  if (process.argv.includes('--fresh')) await removeStore(ports.gateway).catch(explainPostgres);
  const store = await openStore(ports.gateway).catch(explainPostgres);

  console.log('Setting up the demo company and building the app. The first time takes about a minute…');
  const bundler = await startBundler();
  let [demo] = await Promise.all([startDemo(settings, store), bundler.built()]);

  for (const role of roles)
    await startPhoneOrigin(ports[role], {
      gatewayUrl,
      bundlerUrl: bundler.url,
      pagePort: ports.page,
      demoId: () => demo.id,
    });

  const pageUrl = await startPage({
    ports,
    demo: () => demo,
    async startAfresh() {
      await demo.stop();
      await removeStore(ports.gateway);
      demo = await startDemo(settings, await openStore(ports.gateway));
    },
  });
  console.log(welcome(pageUrl, settings));
} catch (error) {
  if (!stopping.signal.aborted) console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
