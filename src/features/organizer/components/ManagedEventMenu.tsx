import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ManagedEvent, ManagedEventsPeriod} from '../../../api/schema';
import {ActionSheet} from '../../../components/ActionSheet';
import type {ItemMenuProps} from '../../../hooks/useItemMenu';
import {useFormatters} from '../../../i18n/formatters';
import {
  mdiCalendarRemoveOutline,
  mdiClockEditOutline,
  mdiContentCopy,
  mdiExportVariant,
  mdiEyeOutline,
  mdiSendOutline,
  mdiTrashCanOutline,
} from '../../../theme/icons.generated';
import {useCancelEvent} from '../../eventEditor/actions/useCancelEvent';
import {useCopyEvent} from '../../eventEditor/actions/useCopyEvent';
import {useDeleteDraft} from '../../eventEditor/actions/useDeleteDraft';
import {useEventLinks} from '../../events/useEventLinks';
import {useOrganizerActions} from '../../events/useOrganizerActions';
import {useConfirmedPublish} from '../useConfirmedPublish';

type Props = ItemMenuProps<ManagedEvent> & {period: ManagedEventsPeriod};

export function ManagedEventMenu({item, period, ...sheetProps}: Props) {
  const {event, canManageHost, canViewAttendees} = item;
  const {id: eventId, status} = event;
  const {t} = useTranslation(['organizer', 'eventEditor', 'common']);
  const {formatDateTimeRange} = useFormatters();
  const navigation = useNavigation();
  const screenActions = useOrganizerActions({
    ...event,
    canViewAttendees,
    canEdit: status !== 'cancelled',
  });
  const {shareEvent} = useEventLinks(event, undefined);
  const {copyEvent} = useCopyEvent();
  const {cancelEvent, cancelSheet} = useCancelEvent();
  const {deleteDraft, deleteSheet} = useDeleteDraft();
  const publishDraft = useConfirmedPublish();
  const isDraft = status === 'draft';
  const isUpcoming = status === 'published' && period === 'upcoming';

  const actions = [
    isUpcoming && {
      label: t('changeTime'),
      icon: mdiClockEditOutline,
      onPress: () => navigation.navigate('EditEvent', {eventId, step: 'when'}),
    },
    ...screenActions,
    isDraft && {
      label: t('preview'),
      icon: mdiEyeOutline,
      onPress: () => navigation.navigate('EventDetail', {eventId}),
    },
    isDraft && {
      label: t('eventEditor:publish.action'),
      icon: mdiSendOutline,
      onPress: () => publishDraft(event),
    },
    shareEvent !== undefined && {
      label: t('common:share'),
      icon: mdiExportVariant,
      onPress: shareEvent,
    },
    canManageHost && {
      label: t('eventEditor:copy.action'),
      icon: mdiContentCopy,
      onPress: () => copyEvent(event),
    },
    isUpcoming && {
      label: t('eventEditor:cancel.action'),
      icon: mdiCalendarRemoveOutline,
      isDanger: true,
      onPress: () => cancelEvent(event),
    },
    isDraft && {
      label: t('eventEditor:deleteDraft.action'),
      icon: mdiTrashCanOutline,
      isDanger: true,
      onPress: () => deleteDraft(event),
    },
  ].filter(action => action !== false);

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={event.title}
        subtitle={formatDateTimeRange(event.startAt, event.endAt)}
        actions={actions}
      />
      {cancelSheet}
      {deleteSheet}
    </>
  );
}
