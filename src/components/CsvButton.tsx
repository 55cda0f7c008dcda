import {useTranslation} from 'react-i18next';
import {useDownload} from '../hooks/useDownload';
import {useIsOnline} from '../hooks/useIsOnline';
import {mdiTrayArrowDown} from '../theme/icons.generated';
import {IconButton} from './IconButton';

export function CsvButton({path, params}: {path: string; params?: object}) {
  const {t} = useTranslation('components');
  const isOnline = useIsOnline();
  const {downloadFile, isDownloading} = useDownload();
  return (
    <IconButton
      icon={mdiTrayArrowDown}
      label={t('downloadCsv')}
      isLoading={isDownloading}
      isDimmed={!isOnline}
      onPress={() => downloadFile(path, params)}
    />
  );
}
