import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { palette } from '../../theme';

/** Returns the `refreshControl` element of a list. */
export function usePullToRefresh(
  onRefresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surfaceRaised}
    />
  );
}
