import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createNativeAdapters } from './adapters';
import { GoogleMap } from './google-map';

jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-notifications', () => jest.requireActual('../../../test/expo-notifications'));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-device', () => ({ manufacturer: 'Samsung', modelName: 'Galaxy A05' }));
jest.mock('expo-localization', () => ({
  getLocales: () => ['hi', 'ml', 'en'].map((languageCode) => ({ languageCode })),
}));

function builtWith(mapsOn: string[]) {
  Constants.expoConfig = { extra: { gatewayUrl: 'https://gateway.test', mapsOn } };
  return createNativeAdapters();
}

test('the engine is given the build’s gateway and the phone’s model', () => {
  expect(builtWith([]).ports).toMatchObject({
    gatewayUrl: 'https://gateway.test',
    deviceModel: 'Samsung Galaxy A05',
  });
});

test('there is a map only on a system whose key the build was given', () => {
  expect(builtWith(['ios']).platform.Map).toBe(Platform.select({ ios: GoogleMap, android: null }));
});

test('the language is the first of the person’s own that the app speaks', () => {
  expect(builtWith([]).platform.language()).toBe('ml');
});
