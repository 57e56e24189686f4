import NetInfo from '@react-native-community/netinfo';
import { createConnectivityService } from './createConnectivityService';

test('NetInfo’s reachability requests are turned off', () => {
  createConnectivityService();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s counts as online: %s', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValueOnce({ isConnected });

  expect(await createConnectivityService().isOnline()).toBe(expected);
});
