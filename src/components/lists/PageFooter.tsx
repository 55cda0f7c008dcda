import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../../api/errorMessages';
import {useIsOnline} from '../../hooks/useIsOnline';
import {mdiAlertCircleOutline} from '../../theme/icons.generated';
import {spacing} from '../../theme/tokens';
import {Banner} from '../Banner';
import {Spinner} from '../Spinner';
import type {PagedQuery} from './pagedQuery';

/** Ends a list that already shows items with a spinner, or with the failure and Retry. */
export function PageFooter({query}: {query: PagedQuery}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (query.isFetching) {
    return query.hasNextPage ? <Spinner style={styles.spinner} /> : null;
  }
  // The Offline bar already explains why a complete list was not refreshed.
  if (!query.error || (!isOnline && !query.hasNextPage)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={mdiAlertCircleOutline}
      message={getErrorMessage(query.error)}
      action={{
        label: t('retry'),
        onPress: query.isFetchNextPageError ? query.fetchNextPage : query.refetch,
      }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {padding: spacing.lg},
});
