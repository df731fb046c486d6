import type { Ports } from '@emt/client';
import { directionOf } from '@emt/i18n';
import { Linking, Vibration } from 'react-native';
import type { Platform } from '../platform';
import { systemClock } from '../shared/clock';
import { deviceLanguage } from '../shared/language';
import { createCamera, openRearCamera } from './camera';
import { createDatabases } from './database';
import { downloadPdf } from './download';
import { fontFamily, registerFonts } from './fonts';
import { LeafletMap } from './leaflet-map';
import type { OpenCamera } from './live-picture';
import { locator } from './locator';
import { createMediaViews } from './media-views';
import { createNotifications } from './notifications';
import './page.css';
import { createStorage } from './storage';

/** Where the app meets the world outside the browser. */
interface Surroundings {
  gatewayUrl?: string;
  /** Carries every request to the gateway, those for pictures too. */
  fetch?: typeof globalThis.fetch;
  openCamera?: OpenCamera;
}

/** Enough for a supervisor to tell one device from another. An iPhone also claims to be a Mac, so order matters. */
function describeBrowser(): string {
  const systems = ['Android', 'iPhone', 'iPad', 'Windows', 'Mac', 'Linux'];
  const system = systems.find((name) => navigator.userAgent.includes(name));
  return system ? `Web (${system})` : 'Web';
}

export function createBrowserAdapters({
  gatewayUrl = location.origin,
  fetch = (input, init) => globalThis.fetch(input, init),
  openCamera = openRearCamera,
}: Surroundings = {}): { ports: Omit<Ports, 'reportFault'>; platform: Platform } {
  const { files, secrets, blobAt } = createStorage();
  const notifications = createNotifications();
  registerFonts();

  return {
    ports: {
      gatewayUrl,
      deviceModel: describeBrowser(),
      fetch,
      ...createDatabases(),
      files,
      secrets,
      clock: systemClock,
      newId: () => crypto.randomUUID(),
      notify: notifications.show,
    },
    platform: {
      kind: 'browser',
      language: deviceLanguage,
      fontFamily,
      locator,
      camera: createCamera(openCamera),
      media: createMediaViews(blobAt, fetch),
      Map: LeafletMap,
      openUrl: (url) => Linking.openURL(url),
      openSettings: null,
      sharePdf: downloadPdf,
      vibrate: (outcome) => Vibration.vibrate(outcome === 'success' ? 60 : [120, 80, 120]),
      announceLanguage(language) {
        document.documentElement.lang = language;
        document.documentElement.dir = directionOf(language);
      },
      requestNotifications: notifications.request,
      onNotificationOpened: notifications.onOpened,
    },
  };
}
