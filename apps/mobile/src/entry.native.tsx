import './platform/native/polyfills';

import { createClient } from '@emt/client';
import { registerRootComponent } from 'expo';
import { App } from './app';
import { createNativeAdapters } from './platform/native/adapters';
import { syncInBackground } from './platform/native/background';
import { watchNetwork } from './platform/native/network';
import { watchForeground } from './platform/shared/foreground';

// A background launch runs this file and mounts no screen, so nothing here may wait for React.
const { ports, platform } = createNativeAdapters();
const client = createClient({ ...ports, reportFault: console.warn });

watchNetwork(ports.gatewayUrl, client.signals.network);
watchForeground(client.signals.foreground);
syncInBackground(client);

registerRootComponent(() => <App client={client} platform={platform} />);
