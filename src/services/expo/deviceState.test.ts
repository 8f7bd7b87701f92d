import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { observeForeground, observeNetwork } from './deviceState';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

it('reports offline when the connection drops', () => {
  const isOnline = observeNetwork();

  (addNetworkStateListener as jest.Mock).mock.lastCall[0]({ isConnected: false });

  expect(isOnline.getValue()).toBe(false);
});

it.each([
  ['inactive', true],
  ['background', false],
])('treats the app state %s as foreground: %p', (state, expectedValue) => {
  const isForeground = observeForeground();

  (AppState.addEventListener as jest.Mock).mock.lastCall[1](state);

  expect(isForeground.getValue()).toBe(expectedValue);
});
