import { readSettings } from './settings';

test('the gateway’s address is taken with or without a closing slash', () => {
  expect(readSettings({ GATEWAY_URL: 'https://lifts.example/' }).GATEWAY_URL).toBe('https://lifts.example');
});

test('plain HTTP is refused outside a development build', () => {
  const GATEWAY_URL = 'http://192.168.1.20:4000';
  expect(() => readSettings({ GATEWAY_URL })).toThrow(/https:\/\/.*\n.*GATEWAY_URL/);
  expect(readSettings({ GATEWAY_URL, APP_VARIANT: 'development' }).GATEWAY_URL).toBe(GATEWAY_URL);
});

test.each([
  ['GATEWAY_URL', 'lifts.example'],
  ['APP_ID', 'my-app'],
  ['APP_VARIANT', 'staging'],
])('a wrong %s is named', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});

test('a setting that is left empty counts as absent', () => {
  expect(readSettings({ GOOGLE_MAPS_IOS_KEY: '', APP_VARIANT: '' })).toEqual(readSettings({}));
});
