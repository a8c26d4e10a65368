import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivityService } from '@/native/createConnectivityService';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));

const listener = jest.fn();
let unsubscribe;

beforeEach(() => {
  jest.clearAllMocks();
  unsubscribe = createConnectivityService('https://api.example.com').addListener(listener);
});

it('probes the health endpoint of the API', () => {
  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

it('counts a server error as online', async () => {
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest({ status: 503 })).toBe(true);
});

it('reports only the states that are known', () => {
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  for (const isInternetReachable of [null, false, null, true]) emitState({ isInternetReachable });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('probes again when the app returns to the foreground', () => {
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('unsubscribes from NetInfo', () => {
  unsubscribe();

  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalledTimes(1);
});
