import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Portal } from './Portal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A bottom sheet above every screen. Its content scrolls when it is too tall.
 * Keep a text field's state in a component inside `children`: see `Portal`.
 */
export function Sheet({ isOpen, onClosed, ...props }: SheetPanelProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  const handleClosed = useCallback(() => {
    setIsMounted(false);
    onClosed?.();
  }, [onClosed]);

  if (!isMounted) return null;
  return (
    <Portal isModal={isOpen}>
      <SheetPanel {...props} isOpen={isOpen} onClosed={handleClosed} />
    </Portal>
  );
}
