import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {ActionSheet, type SheetAction} from '../../../components/ActionSheet';
import {
  mdiCalendarPlusOutline,
  mdiCalendarRemoveOutline,
  mdiContentCopy,
  mdiMapOutline,
} from '../../../theme/icons.generated';
import {useCancelEvent} from '../../eventEditor/actions/useCancelEvent';
import {useCopyEvent} from '../../eventEditor/actions/useCopyEvent';
import {useUnlistTeacher} from '../../eventEditor/actions/useUnlistTeacher';
import {useReport} from '../../moderation/useReport';
import {useEventLinks} from '../useEventLinks';
import {useOrganizerActions} from '../useOrganizerActions';

interface Props {
  event: EventDetail;
  isOpen: boolean;
  onClose: () => void;
}

export function EventMenu({event, ...sheetProps}: Props) {
  const {t} = useTranslation('events');
  const {addToCalendar, showOnMap} = useEventLinks(event, event);
  const {copyEvent} = useCopyEvent();
  const {cancelEvent, cancelSheet} = useCancelEvent();
  const {unlistAction, unlistSheet} = useUnlistTeacher(event);
  const {reportAction, reportSheet} = useReport({type: 'event', id: event.id, name: event.title});
  const actions: SheetAction[] = [...useOrganizerActions(event)];

  if (event.canManageHost) {
    actions.push({
      label: t('organizer.copy'),
      icon: mdiContentCopy,
      onPress: () => copyEvent(event),
    });
  }
  if (addToCalendar) {
    actions.push({label: t('addToCalendar'), icon: mdiCalendarPlusOutline, onPress: addToCalendar});
  }
  if (showOnMap) {
    actions.push({label: t('showOnMap'), icon: mdiMapOutline, onPress: showOnMap});
  }
  if (unlistAction) {
    actions.push(unlistAction);
  }
  if (event.canEdit && event.status === 'published' && event.registrationState !== 'ended') {
    actions.push({
      label: t('organizer.cancel'),
      icon: mdiCalendarRemoveOutline,
      isDanger: true,
      onPress: () => cancelEvent(event),
    });
  }
  if (!event.canManageHost) {
    actions.push(reportAction);
  }

  return (
    <>
      <ActionSheet {...sheetProps} title={event.title} actions={actions} />
      {cancelSheet}
      {unlistSheet}
      {reportSheet}
    </>
  );
}
