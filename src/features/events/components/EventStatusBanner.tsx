import {useTranslation} from 'react-i18next';
import type {EventCard, EventDetail} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {mdiCalendarRemoveOutline, mdiEyeOffOutline} from '../../../theme/icons.generated';
import {ChangeBanner} from './ChangeBanner';

export function EventStatusBanner({event, detail}: {event: EventCard; detail?: EventDetail}) {
  const {t} = useTranslation(['events', 'common']);

  switch (event.status) {
    case 'draft':
      return (
        <Banner
          icon={mdiEyeOffOutline}
          title={t('common:eventStatus.draft')}
          message={t('draftMessage')}
        />
      );
    case 'cancelled':
      return (
        <Banner
          tone="danger"
          icon={mdiCalendarRemoveOutline}
          title={t('common:eventStatus.cancelled')}
          message={t('cancelledMessage')}
        />
      );
    case 'published':
      return detail?.lastChange && detail.registrationState !== 'ended' ? (
        <ChangeBanner event={detail} change={detail.lastChange} />
      ) : null;
  }
}
