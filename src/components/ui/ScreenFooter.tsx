import { View, type ViewProps } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';

const FOOTER_PADDING = 12;

/** The fixed action bar at the bottom of a screen, clear of the home indicator. */
export function ScreenFooter({ bordered = true, ...props }: ViewProps & { bordered?: boolean }) {
  const bottomInset = useBottomInset();
  return (
    <View
      className={`gap-2 border-border bg-card px-4 ${bordered ? 'border-t' : ''}`}
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: Math.max(bottomInset, FOOTER_PADDING) }}
      {...props}
    />
  );
}

/** Returns the part of the footer's bottom padding that the open keyboard may cover. */
export function useFooterKeyboardOverlap(): number {
  return Math.max(useBottomInset() - FOOTER_PADDING, 0);
}
