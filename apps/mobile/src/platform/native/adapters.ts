import type { Ports } from '@emt/client';
import { randomUUID } from 'expo-crypto';
import { manufacturer, modelName } from 'expo-device';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Linking, Platform as System } from 'react-native';
import type { Platform } from '../platform';
import { systemClock } from '../shared/clock';
import { deviceLanguage } from '../shared/language';
import { readBuildSettings } from './build-settings';
import { capture } from './capture';
import { createDatabaseOpener } from './database';
import { files } from './files';
import { GoogleMap } from './google-map';
import { locator } from './locator';
import { createMediaViews } from './media-views';
import {
  nameChannel,
  notify,
  onNotificationOpened,
  requestNotifications,
  showNotificationsWhileOpen,
} from './notifications';
import { requestCamera, Scanner } from './scanner';
import { secrets } from './secrets';
import { forgetSharedFiles, sharePdf } from './sharing';

const feedback = { success: NotificationFeedbackType.Success, failure: NotificationFeedbackType.Error };

export function createNativeAdapters(): { ports: Omit<Ports, 'reportFault'>; platform: Platform } {
  const { gatewayUrl, mapsOn } = readBuildSettings();
  showNotificationsWhileOpen();
  forgetSharedFiles();

  return {
    ports: {
      gatewayUrl,
      deviceModel: [manufacturer, modelName].filter(Boolean).join(' '),
      fetch: (input, init) => fetch(input, init),
      openDatabase: createDatabaseOpener(secrets),
      files,
      secrets,
      clock: systemClock,
      newId: randomUUID,
      notify,
    },
    platform: {
      kind: 'phone',
      language: deviceLanguage,
      fontFamily: undefined,
      locator,
      camera: { requestPermission: requestCamera, Scanner, capture: { launch: capture } },
      media: createMediaViews(),
      // Google's map view ends the process when it is mounted with no key.
      Map: mapsOn.includes(System.OS) ? GoogleMap : null,
      openUrl: (url) => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
      sharePdf,
      vibrate: (outcome) => void notificationAsync(feedback[outcome]),
      announceLanguage: (language) => void nameChannel(language),
      requestNotifications,
      onNotificationOpened,
    },
  };
}
