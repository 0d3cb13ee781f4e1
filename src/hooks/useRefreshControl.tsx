import { RefreshControl } from 'react-native';

import { useAsyncAction } from './useAsyncAction';
import { useThemeColors } from './useThemeColors';

/** Returns a themed `refreshControl` that spins for a user's pull only, not for background refetches. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const colors = useThemeColors();
  const { run, isPending } = useAsyncAction(() => Promise.resolve(onRefresh?.()));
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isPending}
        onRefresh={run}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
