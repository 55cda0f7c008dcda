import {CardListSkeleton} from '../../../components/lists/CardListSkeleton';
import {QueryErrorState} from '../../../components/QueryErrorState';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {Welcome} from './Welcome';

interface Props {
  query: {data?: unknown; error?: unknown; isFetching: boolean; refetch: () => unknown};
}

/** What the organizer area shows without a profile: the welcome, a failure or the skeleton. */
export function ProfilesFallback({query: {data, error, isFetching, refetch}}: Props) {
  function renderState() {
    if (error) {
      return <QueryErrorState error={error} onRetry={refetch} isRetrying={isFetching} />;
    }
    return data ? <Welcome /> : <CardListSkeleton />;
  }

  return <ScreenScrollView>{renderState()}</ScreenScrollView>;
}
