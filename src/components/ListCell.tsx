import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * The `CellRendererComponent` of a FlashList whose data shrinks. FlashList throws "index out of
 * bounds" on a layout event that arrives after its cell is removed, so this drops such events.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({ index: _index, onLayout, ...props }: ListCellProps): ReactElement {
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (
    <View
      {...props}
      onLayout={(event) => {
        if (isMounted.current) onLayout?.(event);
      }}
    />
  );
}
