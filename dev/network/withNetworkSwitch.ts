import type { ObservableFlag, Services } from '@/services/types';

import { withRequestCheck } from './withRequestCheck';

/** Simulates airplane mode while `isConnected` is false. The device's own state still applies. */
export function withNetworkSwitch(services: Services, isConnected: ObservableFlag): Services {
  const isOnline: ObservableFlag = {
    getValue: () => isConnected.getValue() && services.isOnline.getValue(),
    subscribe(listener) {
      const subscriptions = [isConnected, services.isOnline].map((flag) =>
        flag.subscribe(() => listener(isOnline.getValue())),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };

  function createWebSocket(url: string): WebSocket {
    const socket = services.createWebSocket(url);
    const closeIfDisconnected = () => isConnected.getValue() || socket.close();
    socket.addEventListener('open', closeIfDisconnected);
    socket.addEventListener('close', isConnected.subscribe(closeIfDisconnected));
    return socket;
  }

  return withRequestCheck({ ...services, isOnline, createWebSocket }, () => {
    if (!isConnected.getValue()) throw new TypeError('Network request failed');
  });
}
