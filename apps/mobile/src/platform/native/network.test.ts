import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { watchNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const report = jest.fn();
beforeEach(() => watchNetwork('https://gateway.test', report));

test('reachability is asked of the gateway and of nobody else', async () => {
  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://gateway.test/health');
  expect(await reachabilityTest({ ok: true, status: 200 })).toBe(true);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test.each([
  ['wifi', true, true, { connected: true, wifi: true }],
  ['wifi', true, false, { connected: false, wifi: true }],
  ['cellular', true, null, { connected: true, wifi: false }],
  ['none', false, false, { connected: false, wifi: false }],
])('%s (connected: %s, reachable: %s) is reported as %j', (type, isConnected, isInternetReachable, told) => {
  NetInfo.addEventListener.mock.lastCall[0]({ type, isConnected, isInternetReachable });
  expect(report).toHaveBeenLastCalledWith(told);
});

test('the network is looked at again when the app comes back', () => {
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
