import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivityService } from './connectivity-service';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('disables the reachability request', () => {
  createConnectivityService();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected=%s to isOnline=%s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivityService().subscribe(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall?.[0]({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
