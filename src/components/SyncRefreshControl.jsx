import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSyncNow } from '../hooks/useSyncNow';
import { useColors } from '../theme';

/** A list's `refreshControl` that syncs. It spins only for a sync that the user pulled for. */
export function SyncRefreshControl(refreshControlProps) {
  const colors = useColors();
  const syncNow = useSyncNow();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textDisabled}
      {...refreshControlProps}
    />
  );
}
