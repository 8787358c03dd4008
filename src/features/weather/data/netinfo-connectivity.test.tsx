import {
  addEventListener,
  configure,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from './netinfo-connectivity';

function buildState(isConnected: boolean | null) {
  return { isConnected, isInternetReachable: false } as NetInfoState;
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('disables the reachability request on creation', () => {
  createNetInfoConnectivity();

  const [configuration] = jest.mocked(configure).mock.lastCall ?? [];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

describe.each([
  [true, true],
  [null, true],
  [false, false],
])('when isConnected is %s and isInternetReachable is false', (isConnected, isOnline) => {
  it(`checkIsOnline resolves to ${isOnline}`, async () => {
    jest.mocked(refresh).mockResolvedValueOnce(buildState(isConnected));

    await expect(createNetInfoConnectivity().checkIsOnline()).resolves.toBe(isOnline);
  });

  it(`a subscriber receives ${isOnline}`, () => {
    const listener = jest.fn();
    createNetInfoConnectivity().subscribe(listener);

    jest.mocked(addEventListener).mock.lastCall?.[0](buildState(isConnected));

    expect(listener.mock.calls).toEqual([[isOnline]]);
  });
});

it('counts a failed refresh as online', async () => {
  jest.mocked(refresh).mockRejectedValueOnce(new Error('Native module failure'));

  await expect(createNetInfoConnectivity().checkIsOnline()).resolves.toBe(true);
});

it('removes the netinfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  jest.mocked(addEventListener).mockReturnValueOnce(removeListener);

  const unsubscribe = createNetInfoConnectivity().subscribe(jest.fn());
  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
