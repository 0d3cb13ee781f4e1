import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * A FlashList cell that gives each layout event to its current handler, and to none once unmounted.
 * FlashList 2.0 throws when an event that was queued before the list shrank names a removed index.
 */
export function ListCell({ onLayout, index: _index, ...viewProps }: ListCellProps) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}
