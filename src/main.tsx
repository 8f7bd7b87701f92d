import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createExpoServices } from '@/services/expo/createExpoServices';
import { parseGatewayUrl } from '@/services/gatewayUrl';

const services = createExpoServices(parseGatewayUrl(process.env.EXPO_PUBLIC_GATEWAY_URL));

registerRootComponent(() => <AppRoot services={services} />);
