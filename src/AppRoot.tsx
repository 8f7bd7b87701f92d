import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/services/ServicesProvider';
import type { Services } from '@/services/types';

const routes = require.context('../app', true, /\.tsx?$/);

/** The whole app. Each entry point renders it with its own `services`. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider value={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
