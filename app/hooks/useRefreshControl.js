import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../constants/theme.js';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, if there is one. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.amber}
      colors={[colors.amber]}
      progressBackgroundColor={colors.card}
    />
  );
}
