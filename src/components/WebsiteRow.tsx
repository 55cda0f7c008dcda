import {useTranslation} from 'react-i18next';
import {useExternalLinks} from '../hooks/useExternalLinks';
import {mdiWeb} from '../theme/icons.generated';
import {ListRow} from './ListRow';
import {RowLink} from './RowLink';

// `URL` would throw on a host that the server accepts and a browser does not.
const HOST_PATTERN = /^https?:\/\/(?:www\.)?([^/?#]+)/i;

export function WebsiteRow({url}: {url: string}) {
  const {t} = useTranslation('components');
  const {openUrl} = useExternalLinks();

  return (
    <ListRow
      icon={mdiWeb}
      title={t('websiteRow.title')}
      subtitle={HOST_PATTERN.exec(url)?.[1]}
      trailing={
        <RowLink
          label={t('websiteRow.open')}
          aria-label={t('websiteRow.openLabel')}
          onPress={() => openUrl(url)}
        />
      }
    />
  );
}
