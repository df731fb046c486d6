import { languages, type Language } from '@emt/domain';
import { createTranslator } from '@emt/i18n';
import type { ExpoConfig } from 'expo/config';
import { brand } from './brand';
import { withGatewayRequired, withoutIosBackup, withoutPush } from './plugins';
import type { Settings } from './settings';

/** Asked for by the template or by a library, for features that the app does not use. */
const unusedOnAndroid = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Android words its own permission prompts. */
function systemTexts(language: Language): Record<'ios' | 'android', Record<string, string>> {
  const t = createTranslator(language);
  return {
    ios: {
      CFBundleDisplayName: t('system.appName'),
      NSCameraUsageDescription: t('system.cameraPrompt'),
      NSMicrophoneUsageDescription: t('system.microphonePrompt'),
      NSLocationWhenInUseUsageDescription: t('system.locationPrompt'),
    },
    android: { app_name: t('system.appName') },
  };
}

export function describeApp(settings: Settings): ExpoConfig {
  const t = createTranslator('en');
  const development = settings.APP_VARIANT === 'development';
  // A development build allows plain HTTP, so it never replaces the real app or shares its data.
  const id = development ? `${settings.APP_ID}.dev` : settings.APP_ID;
  const mapsKeys = { android: settings.GOOGLE_MAPS_ANDROID_KEY, ios: settings.GOOGLE_MAPS_IOS_KEY };

  const config: ExpoConfig = {
    name: t('system.appName'),
    slug: 'elevator-maintenance-technician',
    version: '1.0.0',
    platforms: ['android', 'ios', 'web'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(languages.map((language) => [language, systemTexts(language)])),
    ios: {
      bundleIdentifier: id,
      supportsTablet: true,
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: development },
      },
    },
    android: {
      package: id,
      allowBackup: false,
      blockedPermissions: unusedOnAndroid,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: brand.petrol,
      },
    },
    web: {
      name: 'Elevator Maintenance Technician',
      output: 'single',
      favicon: './assets/favicon.png',
      themeColor: brand.indicator,
    },
    plugins: [
      ['expo-build-properties', { android: { usesCleartextTraffic: development } }],
      ['expo-dev-client', { addGeneratedScheme: development }],
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 160, backgroundColor: brand.indicator },
      ],
      ['expo-font', { fonts: ['./assets/glyphs/lucide.ttf'] }],
      // The app sets its own direction from its own language, whatever the phone's is.
      ['expo-localization', { supportedLocales: [...languages], supportsRTL: false }],
      ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
      // Its backup rules also keep the app's files out of a phone-to-phone transfer, which allowBackup does not.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
      [
        'expo-camera',
        {
          cameraPermission: t('system.cameraPrompt'),
          microphonePermission: t('system.microphonePrompt'),
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: t('system.locationPrompt'),
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: brand.petrol }],
      'expo-background-task',
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
    ],
    extra: {
      gatewayUrl: settings.GATEWAY_URL,
      mapsOn: Object.entries(mapsKeys).flatMap(([system, key]) => (key ? [system] : [])),
      eas: { projectId: settings.EAS_PROJECT_ID },
    },
  };
  return withGatewayRequired(withoutIosBackup(withoutPush(config)));
}
