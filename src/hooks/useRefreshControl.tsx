import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useAppTheme} from '../theme/useAppTheme';
import {useEnsureOnline} from './useEnsureOnline';
import {useErrorToast} from './useErrorToast';

export interface RefreshableQuery {
  isUninitialized: boolean;
  refetch: () => Promise<{error?: unknown}>;
}

/** Returns a `refreshControl` that spins only for a pull, not for a refetch in the background. */
export function useRefreshControl(query: RefreshableQuery, onRefresh?: () => void) {
  const {colors} = useAppTheme();
  const ensureOnline = useEnsureOnline();
  const showErrorToast = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    if (query.isUninitialized || !ensureOnline()) {
      return;
    }
    onRefresh?.();
    setIsRefreshing(true);
    const {error} = await query.refetch();
    setIsRefreshing(false);
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQuery}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
