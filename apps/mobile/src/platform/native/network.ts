import type { Signals } from '@emt/client';
import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function watchNetwork(gatewayUrl: string, report: Signals['network']): void {
  // Left to itself, NetInfo polls a Google host on iOS.
  NetInfo.configure({
    reachabilityUrl: `${gatewayUrl}/health`,
    reachabilityTest: (reply) => Promise.resolve(reply.ok),
  });
  NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) =>
    report({
      connected: isConnected !== false && isInternetReachable !== false,
      wifi: type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet,
    }),
  );
  // iOS tells a suspended app nothing about changes of network.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
}
