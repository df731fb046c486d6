import { requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import { locator } from './locator';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const remove = jest.fn();
beforeEach(() => watchPositionAsync.mockResolvedValue({ remove }));

function receive(accuracy, more = {}) {
  const [, listener] = watchPositionAsync.mock.lastCall;
  listener({ coords: { latitude: 24.7, longitude: 46.6, accuracy }, timestamp: Date.now(), ...more });
}

test('the first accurate fix is taken at once, and the receiver is switched off', async () => {
  const sampling = locator.sample();
  receive(900);
  receive(12, { mocked: true });
  expect(await sampling).toEqual({ lat: 24.7, lng: 46.6, accuracyM: 12, mocked: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(remove).toHaveBeenCalled();
});

test('after 10 s the best of the poor fixes is taken, but never an invalid one', async () => {
  const sampling = locator.sample();
  for (const accuracy of [null, 300, -1, 900]) receive(accuracy);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await sampling).toMatchObject({ accuracyM: 300, mocked: false });
});

test('in a basement there is no fix after 10 s, and the receiver is switched off', async () => {
  const sampling = locator.sample();
  await jest.advanceTimersByTimeAsync(9_999);
  expect(remove).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(await sampling).toBeNull();
  expect(remove).toHaveBeenCalled();
});

test('with location switched off there is no fix, and no wait', async () => {
  watchPositionAsync.mockRejectedValueOnce(new Error('unsatisfied device settings'));
  expect(await locator.sample()).toBeNull();
});

test('an old time stamp means a cached fix on iOS, and only a wrong clock on Android', async () => {
  const sampling = locator.sample();
  receive(5, { timestamp: Date.now() - 60_000 });
  receive(20);
  expect((await sampling).accuracyM).toBe(Platform.select({ ios: 20, android: 5 }));
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the answer %j means %s', async (answer, permission) => {
  requestForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await locator.requestPermission()).toBe(permission);
});
