import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { type ReactNode, useEffect } from 'react';

import { AppRoot } from '@/AppRoot';
import { useMailContext } from '@/hooks/useMailContext';
import { createExpoServices } from '@/services/expo/createExpoServices';
import { createObservableFlag } from '@/services/observableFlag';
import { runInBackground } from '@/sync/context';

import { getDevGatewayUrl } from '../gatewayUrl';
import { createDevCommands } from '../menu/devCommands';
import { devMenuItems } from '../menu/menuItems';
import { withCredentialGuard } from '../network/withCredentialGuard';
import { withNetworkSwitch } from '../network/withNetworkSwitch';

const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
const connection = createObservableFlag(true);
const services = withNetworkSwitch(
  withCredentialGuard(createExpoServices(getDevGatewayUrl(developmentHost))),
  connection,
);

/** Adds Braid's commands to the development build's own menu, which a shake opens. */
function NativeMenuItems(): null {
  const context = useMailContext();

  useEffect(() => {
    const commands = createDevCommands(context, connection);
    const items = devMenuItems.map(({ label, run }) => ({
      name: label,
      shouldCollapse: true,
      callback: () => runInBackground(run(commands).then(console.info)),
    }));
    runInBackground(registerDevMenuItems(items));
  }, [context]);

  return null;
}

export function PhoneRoot(): ReactNode {
  return (
    <AppRoot services={services}>
      <NativeMenuItems />
    </AppRoot>
  );
}
