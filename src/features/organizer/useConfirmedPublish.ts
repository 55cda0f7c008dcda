import {useTranslation} from 'react-i18next';
import type {EventCard} from '../../api/schema';
import {useConfirmWrite} from '../../hooks/useConfirmWrite';
import {usePublishEvent} from '../eventEditor/actions/usePublishEvent';

/** Publishing from a menu skips the editor's Review step and cannot be undone, so it asks first. */
export function useConfirmedPublish() {
  const {t} = useTranslation(['organizer', 'eventEditor']);
  const confirmWrite = useConfirmWrite();
  const {publishEvent} = usePublishEvent();

  return async function publishDraft(event: EventCard) {
    const sentences = [
      Date.parse(event.startAt) < Date.now() && t('eventEditor:review.pastStart'),
      event.seriesId && t('publish.wholeSeries'),
      t('eventEditor:headings.review.subtitle'),
    ];
    const isConfirmed = await confirmWrite({
      title: t('publish.title', {title: event.title}),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('publish.confirm'),
    });
    if (isConfirmed) {
      await publishEvent(event);
    }
  };
}
