import type { ReactElement } from 'react';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';

export type RefreshHandler = () => unknown;

/** Returns a list's `refreshControl`, which spins until the result of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
