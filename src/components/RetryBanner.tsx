import {useTranslation} from 'react-i18next';
import {mdiAlertCircleOutline} from '../theme/icons.generated';
import {Banner} from './Banner';

/** Reports that one part of a screen failed to load. */
export function RetryBanner({message, onRetry}: {message: string; onRetry: () => void}) {
  const {t} = useTranslation();

  return (
    <Banner
      tone="warning"
      icon={mdiAlertCircleOutline}
      message={message}
      action={{label: t('retry'), onPress: onRetry}}
    />
  );
}
