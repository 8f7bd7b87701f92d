import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/services/ServicesProvider';

import { Portal } from './Portal';
import { ToastView, type Toast } from './ToastView';

export type ShowToast = (toast: Toast) => void;

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const ToastContext = createContext<ShowToast | null>(null);

interface ToastState {
  id: number;
  toast: Toast;
  phase: 'visible' | 'hiding' | 'hidden';
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [state, setState] = useState<ToastState | null>(null);

  const showToast = useCallback<ShowToast>((toast) => {
    setState((previous) => ({ id: (previous?.id ?? 0) + 1, toast, phase: 'visible' }));
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, []);
  const hideToast = useCallback(() => {
    setState((current) => current && { ...current, phase: 'hiding' });
  }, []);
  const removeToast = useCallback(() => {
    setState((current) =>
      current?.phase === 'hiding' ? { ...current, phase: 'hidden' } : current,
    );
  }, []);

  useEffect(() => {
    if (state?.phase !== 'visible') return;
    const { action, isError, durationMs } = state.toast;
    const defaultDurationMs = action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    return clock.schedule(hideToast, durationMs ?? defaultDurationMs);
  }, [clock, state, hideToast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {state && state.phase !== 'hidden' && (
        // A new key mounts a new layer, which puts each toast above the sheets and screens before it.
        <Portal key={state.id} isModal={false}>
          <ToastView
            toast={state.toast}
            isVisible={state.phase === 'visible'}
            onHide={hideToast}
            onHidden={removeToast}
          />
        </Portal>
      )}
    </ToastContext>
  );
}

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires an OverlayProvider ancestor');
  return showToast;
}
