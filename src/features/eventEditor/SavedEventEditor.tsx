import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../api/schema';
import {ErrorState} from '../../components/ErrorState';
import {EditorPlaceholder} from '../../forms/EditorPlaceholder';
import {useInitialData} from '../../forms/useInitialData';
import type {StackParamList} from '../../navigation/routes';
import {
  mdiCalendarRemoveOutline,
  mdiContentCopy,
  mdiLockOutline,
} from '../../theme/icons.generated';
import {useGetEventQuery} from '../events/api';
import {useCopyEvent} from './actions/useCopyEvent';
import {EventEditor} from './EventEditor';
import {toEventValues} from './form/eventValues';
import {steps} from './form/stepFields';

export function SavedEventEditor({eventId, step}: StackParamList['EditEvent']) {
  const {t} = useTranslation('eventEditor');
  const query = useGetEventQuery(eventId, {refetchOnMountOrArgChange: true});
  const event = useInitialData(query);

  if (!event) {
    return <EditorPlaceholder title={t('editTitle')} query={query} />;
  }
  if (!event.canEdit || event.status === 'cancelled') {
    return (
      <EditorPlaceholder title={t('editTitle')}>
        {event.canEdit ? (
          <CancelledState event={event} />
        ) : (
          <ErrorState
            icon={mdiLockOutline}
            message={t('forbidden.title')}
            description={t('forbidden.description')}
          />
        )}
      </EditorPlaceholder>
    );
  }
  const initialStep = steps.find(name => name === step) ?? 'review';
  return (
    <EventEditor
      defaultValues={toEventValues(event)}
      initialEvent={event}
      initialStep={initialStep}
    />
  );
}

function CancelledState({event}: {event: EventDetail}) {
  const {t} = useTranslation('eventEditor');
  const {copyEvent, isCopying} = useCopyEvent();
  const copyAction = {
    label: t('copy.action'),
    icon: mdiContentCopy,
    isLoading: isCopying,
    onPress: () => copyEvent(event),
  };
  return (
    <ErrorState
      icon={mdiCalendarRemoveOutline}
      message={t('cancelled.title')}
      description={t('cancelled.description')}
      secondaryAction={event.canManageHost ? copyAction : undefined}
    />
  );
}
