import {useTranslation} from 'react-i18next';
import type {EventCard} from '../../api/schema';
import {useConfirm} from '../../components/useConfirm';
import {useEnsureOnline} from '../../hooks/useEnsureOnline';
import {usePublishEvent} from '../eventEditor/actions/usePublishEvent';

/** Publishing from a menu skips the editor's Review step and cannot be undone, so it asks first. */
export function useConfirmedPublish() {
  const {t} = useTranslation(['organizer', 'eventEditor']);
  const confirm = useConfirm();
  const ensureOnline = useEnsureOnline();
  const {publishEvent} = usePublishEvent();

  return async function publishDraft(event: EventCard) {
    const sentences = [
      Date.parse(event.startAt) < Date.now() && t('eventEditor:review.pastStart'),
      event.seriesId && t('publish.wholeSeries'),
      t('eventEditor:headings.review.subtitle'),
    ];
    const question = {
      title: t('publish.title', {title: event.title}),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('publish.confirm'),
    };
    if (ensureOnline() && (await confirm(question))) {
      await publishEvent(event);
    }
  };
}
