import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Spinner} from '../../../components/Spinner';
import {
  mdiCalendarRemoveOutline,
  mdiContentCopy,
  mdiTrashCanOutline,
} from '../../../theme/icons.generated';
import {useCancelEvent} from '../actions/useCancelEvent';
import {useCopyEvent} from '../actions/useCopyEvent';
import {useDeleteDraft} from '../actions/useDeleteDraft';

interface Props {
  event: EventDetail;
  /** Called after the event is cancelled or the draft is deleted. */
  onRemoved: () => void;
}

export function SavedEventActions({event, onRemoved}: Props) {
  const {t} = useTranslation('eventEditor');
  const {copyEvent, isCopying} = useCopyEvent();
  const {cancelEvent, isCancelling, cancelSheet} = useCancelEvent();
  const {deleteDraft, isDeleting, deleteSheet} = useDeleteDraft();
  const isDraft = event.status === 'draft';
  const isRemoving = isCancelling || isDeleting;
  const canRemove = isDraft || event.registrationState !== 'ended';

  async function removeEvent() {
    if (await (isDraft ? deleteDraft(event) : cancelEvent(event))) {
      onRemoved();
    }
  }

  if (!event.canManageHost && !canRemove) {
    return null;
  }
  return (
    <>
      <ListGroup>
        {event.canManageHost && (
          <ListRow
            icon={mdiContentCopy}
            title={t('copy.action')}
            disabled={isCopying}
            trailing={isCopying && <Spinner />}
            onPress={() => copyEvent(event)}
          />
        )}
        {canRemove && (
          <ListRow
            isDanger
            icon={isDraft ? mdiTrashCanOutline : mdiCalendarRemoveOutline}
            title={t(isDraft ? 'deleteDraft.action' : 'cancel.action')}
            disabled={isRemoving}
            trailing={isRemoving && <Spinner />}
            onPress={removeEvent}
          />
        )}
      </ListGroup>
      {cancelSheet}
      {deleteSheet}
    </>
  );
}
