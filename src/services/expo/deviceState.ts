import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { createObservableFlag } from '../observableFlag';
import type { ObservableFlag } from '../types';

export function observeNetwork(): ObservableFlag {
  const isOnline = createObservableFlag(true);
  const updateFlag = (state: NetworkState): void => isOnline.setValue(state.isConnected !== false);
  addNetworkStateListener(updateFlag);
  // A change that happens while the app is suspended produces no event.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void getNetworkStateAsync().then(updateFlag);
  });
  void getNetworkStateAsync().then(updateFlag);
  return isOnline;
}

/** The "inactive" state, which system prompts and the app switcher cause, counts as foreground. */
export function observeForeground(): ObservableFlag {
  const isForeground = createObservableFlag(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.setValue(state !== 'background'));
  return isForeground;
}
