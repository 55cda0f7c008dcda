import {useTranslation} from 'react-i18next';
import {useExternalLinks} from '../hooks/useExternalLinks';
import {mdiWeb} from '../theme/icons.generated';
import {ListRow} from './ListRow';
import {RowLink} from './RowLink';

// `URL` would throw on a host that the server accepts and a browser does not.
const HOST_PATTERN = /^https?:\/\/(?:www\.)?([^/?#]+)/i;

export function WebsiteRow({url}: {url: string}) {
  const {t} = useTranslation('events');
  const {openUrl} = useExternalLinks();

  return (
    <ListRow
      icon={mdiWeb}
      title={t('website')}
      subtitle={HOST_PATTERN.exec(url)?.[1]}
      trailing={
        <RowLink label={t('open')} aria-label={t('openWebsite')} onPress={() => openUrl(url)} />
      }
    />
  );
}
