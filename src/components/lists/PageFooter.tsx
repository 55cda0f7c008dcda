import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../../api/errorMessages';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme/tokens';
import {RetryBanner} from '../RetryBanner';
import {Spinner} from '../Spinner';
import type {PagedQuery} from './pagedQuery';

/** Ends a list that already shows items with a spinner, or with the failure and Retry. */
export function PageFooter({query}: {query: PagedQuery}) {
  const isOnline = useIsOnline();

  if (query.isFetching) {
    return query.hasNextPage ? <Spinner style={styles.spinner} /> : null;
  }
  // The Offline bar already explains why a complete list was not refreshed.
  if (!query.error || (!isOnline && !query.hasNextPage)) {
    return null;
  }
  return (
    <RetryBanner
      message={getErrorMessage(query.error)}
      onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {padding: spacing.lg},
});
