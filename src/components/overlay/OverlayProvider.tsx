import type { ReactElement, ReactNode } from 'react';

import { DialogProvider } from './DialogProvider';
import { PortalHost, PortalProvider } from './Portal';
import { ToastProvider } from './ToastProvider';

/** Hosts sheets, dialogs and toasts. It goes inside every provider that their content needs. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <PortalProvider>
      <ToastProvider>
        <DialogProvider>
          <PortalHost>{children}</PortalHost>
        </DialogProvider>
      </ToastProvider>
    </PortalProvider>
  );
}
