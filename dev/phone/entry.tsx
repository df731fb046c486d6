import { createClient } from '@emt/client';
import { App } from '@emt/mobile/src/app';
import { createBrowserAdapters } from '@emt/mobile/src/platform/browser/adapters';
import { watchForeground } from '@emt/mobile/src/platform/shared/foreground';
import { registerRootComponent } from 'expo';
import { createDrawnCamera } from './camera';
import { createLocator, travelling } from './locator';
import { createFetch, watchAirplaneMode } from './network';
import { createPageNotifications } from './notifications';
import { linkToPage } from './page-link';
import { signInFromPage } from './sign-in';

const page = linkToPage();
const { controls } = page;
const { notify, ...notifications } = createPageNotifications(page);
const browser = createBrowserAdapters({
  gatewayUrl: `${location.origin}/gateway`,
  fetch: createFetch(controls),
});

const client = travelling(createClient({ ...browser.ports, notify, reportFault: console.warn }), controls);
const platform = {
  ...browser.platform,
  ...notifications,
  locator: createLocator(controls),
  camera: createDrawnCamera(controls),
};

watchAirplaneMode(controls, client.signals.network);
watchForeground(client.signals.foreground);
signInFromPage(client, page);
page.tell({ kind: 'started' });

registerRootComponent(() => <App client={client} platform={platform} />);
