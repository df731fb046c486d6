import { createClient } from '@emt/client';
import { registerRootComponent } from 'expo';
import { App } from './app';
import { createBrowserAdapters } from './platform/browser/adapters';
import { watchNetwork } from './platform/browser/network';
import { keepForOffline } from './platform/browser/offline';
import { watchForeground } from './platform/shared/foreground';

const { ports, platform } = createBrowserAdapters();
const client = createClient({ ...ports, reportFault: console.warn });

watchNetwork(client.signals.network);
watchForeground(client.signals.foreground);
keepForOffline();

registerRootComponent(() => <App client={client} platform={platform} />);
