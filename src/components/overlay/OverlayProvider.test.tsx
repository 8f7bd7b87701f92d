import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestHarness } from '@/testing/harness';
import { actAndFlush } from '@/testing/mailList';
import { renderHookWithProviders } from '@/testing/render';

import { useDialogs } from './DialogProvider';
import { useToast } from './ToastProvider';

const CONFIRMATION = { title: 'Delete it?', confirmLabel: 'Delete' };

function renderOverlays() {
  const harness = createTestHarness();
  const { result } = renderHookWithProviders(
    () => ({ dialogs: useDialogs(), showToast: useToast() }),
    { harness },
  );
  return { ...result.current, clock: harness.clock };
}

/** Wraps the pending promise, which an async function would otherwise wait for. */
function openDialog<Value>(open: () => Promise<Value>) {
  const dialog = { outcome: new Promise<Value>(() => {}) };
  act(() => {
    dialog.outcome = open();
  });
  return dialog;
}

describe('dialogs', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
    ['Dismiss', false],
  ])('resolves a confirmation after a press on %s', async (name, expected) => {
    const { dialogs } = renderOverlays();
    const { outcome } = openDialog(() => dialogs.confirm(CONFIRMATION));

    await fireEventAsync.press(screen.getByRole('button', { name }));

    expect(await outcome).toBe(expected);
  });

  it('resolves a choice to its value', async () => {
    const { dialogs } = renderOverlays();
    const choices = [
      { value: 0, label: 'Off' },
      { value: 5, label: 'Every 5 min' },
    ];
    const { outcome } = openDialog(() =>
      dialogs.choose({ title: 'Interval', choices, selectedValue: 5 }),
    );

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Off', checked: false }));

    expect(await outcome).toBe(0);
  });

  it('dismisses an open dialog when another opens', async () => {
    const { dialogs } = renderOverlays();
    const first = openDialog(() => dialogs.confirm(CONFIRMATION));

    openDialog(() => dialogs.confirm({ title: 'Leave?', confirmLabel: 'Leave' }));

    expect(await first.outcome).toBe(false);
    expect(screen.getByText('Leave?')).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  function openSheet(options = {}) {
    const { dialogs } = renderOverlays();
    return openDialog(() =>
      dialogs.present({ title: 'Security', renderContent: () => null, ...options }),
    );
  }

  function dragContentDown(finalState: State = State.END) {
    return actAndFlush(() =>
      fireGestureHandler<PanGesture>(getByGestureTestId('sheet-content-drag'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationY: 200 },
        { state: finalState, translationY: 200, velocityY: 0 },
      ]),
    );
  }

  it('closes after a drag on its content', async () => {
    openSheet();

    await dragContentDown();

    expect(screen.queryByText('Security')).toBeNull();
  });

  it('stays open when the system cancels a drag', async () => {
    openSheet();

    await dragContentDown(State.CANCELLED);

    expect(screen.getByText('Security')).toBeOnTheScreen();
  });

  it('ignores a drag on content that is not draggable', async () => {
    openSheet({ isContentDraggable: false });

    await dragContentDown();

    expect(screen.getByText('Security')).toBeOnTheScreen();
  });

  it("closes on VoiceOver's escape gesture while Dismiss has the focus", async () => {
    const { outcome } = openSheet();

    await fireEventAsync(screen.getByRole('button', { name: 'Dismiss' }), 'accessibilityEscape');

    expect(await outcome).toBeNull();
  });
});

describe('toasts', () => {
  it('hides a toast after its duration', async () => {
    const { showToast, clock } = renderOverlays();
    act(() => showToast({ message: 'Archived', durationMs: 1000 }));

    await act(async () => clock.advance(1000));

    expect(screen.queryByText('Archived')).toBeNull();
  });

  it('gives a replacing toast its whole duration', async () => {
    const { showToast, clock } = renderOverlays();
    act(() => showToast({ message: 'Archived', durationMs: 1000 }));
    await act(async () => clock.advance(900));

    act(() => showToast({ message: 'Deleted', durationMs: 1000 }));
    await act(async () => clock.advance(900));

    expect(screen.getByText('Deleted')).toBeOnTheScreen();
  });

  it('runs its action once after a double tap', async () => {
    const { showToast } = renderOverlays();
    const onPress = jest.fn();
    act(() => showToast({ message: 'Archived', action: { label: 'Undo', onPress } }));
    const button = screen.getByRole('button', { name: 'Undo' });

    fireEvent.press(button);
    await fireEventAsync.press(button);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
