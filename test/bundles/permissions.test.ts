import { beforeAll, describe, expect, test } from 'vitest';
import { expo } from '../../apps/mobile/scripts/expo.mjs';

/** The manifest and the property lists that Expo would generate for these build settings. */
async function introspect(settings: Record<string, string>) {
  const printed = await expo(['config', '--type', 'introspect', '--json'], {
    EXPO_NO_DOTENV: '1',
    ...settings,
  });
  const config = JSON.parse(printed);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, android, ios, manifest, application: manifest.application[0] };
}

describe('a production build', () => {
  let app: Awaited<ReturnType<typeof introspect>>;
  beforeAll(async () => {
    app = await introspect({ GATEWAY_URL: 'https://gateway.test', GOOGLE_MAPS_IOS_KEY: 'ios-key' });
  });

  test('asks Android for the camera and for location while in use, and strikes out what libraries add', () => {
    const named = (removed: boolean) =>
      app.manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();
    expect(named(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
    expect(named(true)).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  test('asks iOS for the camera, the microphone and location while in use, each in four languages', () => {
    const prompts = [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
    ];
    // The development launcher's own prompt is stripped from release builds by a build phase that it adds.
    const asked = Object.keys(app.ios.infoPlist).filter((key) =>
      /(?<!LocalNetwork)UsageDescription$/.test(key),
    );
    expect(asked.sort()).toEqual(prompts);
    for (const prompt of prompts) {
      const texts = ['ar', 'en', 'bn', 'ml'].map((language) => app.config.locales[language].ios[prompt]);
      expect(new Set(texts.filter(Boolean)).size).toBe(4);
    }
  });

  test('runs in the background only to sync, and has no push entitlement', () => {
    expect(app.ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
    expect(app.ios.entitlements).toEqual({});
  });

  test('speaks HTTPS only', () => {
    expect(app.application.$['android:usesCleartextTraffic']).toBe('false');
    expect(app.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('is left out of Android’s backups and phone-to-phone transfers', () => {
    expect(app.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('is built with SQLCipher', () => {
    expect(app.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.sqlite.useSQLCipher',
      value: 'true',
    });
    expect(app.ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('tells the app its gateway, and has a map only where there is a key', () => {
    expect(app.config.extra).toMatchObject({ gatewayUrl: 'https://gateway.test', mapsOn: ['ios'] });
    expect(app.ios.infoPlist.GMSApiKey).toBe('ios-key');
  });
});

test('a development build allows plain HTTP, under an id of its own', async () => {
  const app = await introspect({
    APP_VARIANT: 'development',
    APP_ID: 'com.lifts.app',
    GATEWAY_URL: 'http://127.0.0.1:4000',
  });
  expect(app.application.$['android:usesCleartextTraffic']).toBe('true');
  expect(app.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(true);
  expect([app.config.android.package, app.config.ios.bundleIdentifier]).toEqual([
    'com.lifts.app.dev',
    'com.lifts.app.dev',
  ]);
});

test('a phone build with no gateway is refused, naming the setting', async () => {
  await expect(introspect({ GATEWAY_URL: '' })).rejects.toThrow('Set GATEWAY_URL');
});
