import { ExpoRoot, Stack } from 'expo-router';
import type { ComponentProps, ComponentType } from 'react';

import type { TestHarness } from './harness';
import { renderWithProviders } from './render';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

interface RouteOptions {
  harness: TestHarness;
  initialUrl: string;
}

/** Renders a real stack navigator over `routes`, whose keys are route names such as "index". */
export function renderRoutes(
  routes: Record<string, ComponentType>,
  { harness, initialUrl }: RouteOptions,
): void {
  const components = { _layout: () => <Stack />, ...routes };
  const modules = new Map(
    Object.entries(components).map(([name, component]) => [
      `./${name}.tsx`,
      { default: component },
    ]),
  );
  const context = Object.assign((key: string) => modules.get(key), {
    keys: () => [...modules.keys()],
  });
  renderWithProviders(<ExpoRoot context={context as RouteContext} location={initialUrl} />, {
    harness,
  });
}
