import {onlineManager} from '@tanstack/react-query';
import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../styles';

/** Returns a `refreshControl` whose spinner ignores background refetches. */
export function useRefreshControl(onRefresh, topOffset) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    // An offline refetch stays paused, so its spinner would not stop.
    setIsRefreshing(onlineManager.isOnline());
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={topOffset}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
