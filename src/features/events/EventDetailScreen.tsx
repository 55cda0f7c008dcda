import {useTranslation} from 'react-i18next';
import {isAccessError} from '../../api/apiError';
import {CoverScreen} from '../../components/CoverScreen';
import {QueryErrorState} from '../../components/QueryErrorState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../state/hooks';
import {selectCachedEvent} from '../follows/cachedCards';
import {useLiveEvent} from '../live/useLiveEvent';
import {EventDetailLayout} from './components/EventDetailLayout';
import {EventDetailSkeleton} from './components/EventDetailSkeleton';
import {useEventDetail} from './useEventDetail';
import {useRecordView} from './useRecordView';

export function EventDetailScreen({navigation, route}: ScreenProps<'EventDetail'>) {
  const {eventId} = route.params;
  const {t} = useTranslation('events');
  const query = useEventDetail(eventId);
  const refreshControl = useRefreshControl(query);
  const {currentData: detail, error} = query;
  const event = useAppSelector(state => detail ?? selectCachedEvent(state, eventId));
  const errorProps = {error, onRetry: query.refetch, isRetrying: query.isFetching};

  useRecordView(eventId);
  useLiveEvent(eventId);

  useScreenTitle(event?.title);

  if (event && !isAccessError(error)) {
    return (
      <EventDetailLayout
        key={eventId}
        event={event}
        detail={detail}
        errorState={error ? <QueryErrorState {...errorProps} /> : undefined}
        refreshControl={refreshControl}
        onBack={navigation.goBack}
      />
    );
  }
  if (error) {
    return (
      <Screen>
        <ScreenHeader onBack={navigation.goBack} />
        <ScreenScrollView>
          <QueryErrorState
            {...errorProps}
            notFoundTitle={t('notFound')}
            secondaryAction={{
              label: t('discoverEvents'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Discover'}),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <CoverScreen title="" width="wide" onBack={navigation.goBack}>
      <EventDetailSkeleton hasOverview />
    </CoverScreen>
  );
}
