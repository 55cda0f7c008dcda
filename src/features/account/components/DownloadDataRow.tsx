import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Spinner} from '../../../components/Spinner';
import {useDownload} from '../../../hooks/useDownload';
import {mdiTrayArrowDown} from '../../../theme/icons.generated';

export function DownloadDataRow({subtitle}: {subtitle?: string}) {
  const {t} = useTranslation('account');
  const {downloadFile, isDownloading} = useDownload();

  return (
    <ListRow
      title={t('downloadData')}
      subtitle={subtitle}
      trailing={
        isDownloading ? <Spinner /> : <Icon path={mdiTrayArrowDown} size={20} tone="secondary" />
      }
      disabled={isDownloading}
      onPress={() => downloadFile('/me/data.json')}
    />
  );
}
