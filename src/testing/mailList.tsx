import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useLocalSearchParams, usePathname } from 'expo-router';
import type { ComponentType } from 'react';
import { Text } from 'react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useListChoiceStore } from '@/hooks/useListSelection';

import { flushPromises } from './FakeClock';
import type { TestHarness } from './harness';
import { renderRoutes } from './renderRoutes';

type Element = ReturnType<typeof screen.getByTestId>;

/** A write, its change event, the refetch and the notification of observers each take a task. */
const UPDATE_TASK_COUNT = 4;

/** Runs `operation`, then lets the queries that it invalidates render. */
export async function actAndFlush(operation: () => unknown = () => {}): Promise<void> {
  await act(async () => {
    await operation();
  });
  for (let task = 0; task < UPDATE_TASK_COUNT; task += 1) await act(flushPromises);
}

function OtherRoute() {
  const { path: _path, ...params } = useLocalSearchParams();
  return <Text testID="route">{JSON.stringify({ pathname: usePathname(), params })}</Text>;
}

/** Renders `Screen` at the root route. `getOpenedRoute` reports any other route that it opens. */
export async function renderListRoute(Screen: ComponentType, harness: TestHarness): Promise<void> {
  useListChoiceStore.setState(useListChoiceStore.getInitialState());
  renderRoutes({ index: Screen, '[...path]': OtherRoute }, { harness, initialUrl: '/' });
  await actAndFlush();
}

export function getOpenedRoute(): { pathname: string; params: Record<string, string> } {
  return JSON.parse(screen.getByTestId('route').props.children);
}

export function press(name: string | RegExp, role = 'button'): Promise<void> {
  // A handler's promise may wait for a sheet, so it is not awaited.
  return actAndFlush(() => void fireEvent.press(screen.getByRole(role, { name })));
}

export function queryRow(text: string): Element | undefined {
  return screen.queryAllByTestId('thread-row').find((row) => within(row).queryByText(text));
}

export function getRow(text: string): Element {
  const row = queryRow(text);
  if (!row) throw new Error(`No row contains the text "${text}".`);
  return row;
}

/** Runs the screen reader action whose label is `label` on a row. */
export function runRowAction(rowText: string, label: string): Promise<void> {
  const row = getRow(rowText);
  const actions: { name: string; label: string }[] = row.props.accessibilityActions;
  const action = actions.find((each) => each.label === label);
  if (!action) throw new Error(`The row "${rowText}" has no action "${label}".`);
  return actAndFlush(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } }),
  );
}

export function swipe(
  gestureTestId: string,
  translationX: number,
  finalState: State = State.END,
): Promise<void> {
  return actAndFlush(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX, velocityX: 0 },
    ]),
  );
}

/** The test id of the swipe gesture of the row that contains `rowText`. */
export function getRowGestureTestId(rowText: string): string {
  const container = screen
    .getAllByTestId(/^swipe-/)
    .find((each) => within(each).queryByText(rowText));
  if (!container) throw new Error(`No row contains the text "${rowText}".`);
  return container.props.testID;
}

export function swipeRow(rowText: string, translationX: number): Promise<void> {
  fireEvent(getRow(rowText), 'layout', { nativeEvent: { layout: { width: 390 } } });
  return swipe(getRowGestureTestId(rowText), translationX);
}
