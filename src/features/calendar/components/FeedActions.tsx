import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {resolveServerUrl} from '../../../api/urls';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useExternalLinks} from '../../../hooks/useExternalLinks';
import {useServices} from '../../../services/ServicesProvider';
import {mdiCalendarSyncOutline, mdiGoogle, mdiLinkVariant} from '../../../theme/icons.generated';

const GOOGLE_SUBSCRIPTION_URL = 'https://calendar.google.com/calendar/render?cid=';

interface Props {
  name: string;
  /** The feed's path, relative to the server origin. */
  path: string;
}

export function FeedActions({name, path}: Props) {
  const {t} = useTranslation('calendar');
  const {serverUrl} = useServices();
  const {openUrl, sharePublicLink} = useExternalLinks();
  const webcalUrl = resolveServerUrl(serverUrl, path).replace(/^https?:/, 'webcal:');
  // Android comes without an app that opens webcal links.
  const supportsWebcal = Platform.OS !== 'android';

  return (
    <ListGroup>
      {supportsWebcal && (
        <ListRow
          icon={mdiCalendarSyncOutline}
          title={t('feed.calendarApp')}
          subtitle={t('feed.calendarAppHint')}
          hasChevron
          onPress={() => openUrl(webcalUrl)}
        />
      )}
      <ListRow
        icon={mdiGoogle}
        title={t('apps.google')}
        subtitle={t('feed.googleHint')}
        hasChevron
        onPress={() => openUrl(GOOGLE_SUBSCRIPTION_URL + encodeURIComponent(webcalUrl))}
      />
      <ListRow
        icon={mdiLinkVariant}
        title={t('feed.shareLink')}
        subtitle={t('feed.shareLinkHint')}
        hasChevron
        onPress={() => sharePublicLink(name, path)}
      />
    </ListGroup>
  );
}
