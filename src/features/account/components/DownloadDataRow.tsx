import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {Spinner} from '../../../components/Spinner';
import {useDownload} from '../../../hooks/useDownload';
import {mdiTrayArrowDown} from '../../../theme/icons.generated';

export function DownloadDataRow({subtitle}: {subtitle?: string}) {
  const {t} = useTranslation('account');
  const {downloadFile, isDownloading} = useDownload();

  return (
    <ListRow
      icon={mdiTrayArrowDown}
      title={t('downloadData')}
      subtitle={subtitle}
      trailing={isDownloading && <Spinner />}
      disabled={isDownloading}
      onPress={() => downloadFile('/me/data.json')}
    />
  );
}
