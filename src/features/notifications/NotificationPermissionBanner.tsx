import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {Banner} from '../../components/Banner';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useServices} from '../../services/ServicesProvider';
import {mdiBellOffOutline, mdiBellRingOutline} from '../../theme/icons.generated';
import {useNotificationPermission} from './useNotificationPermission';

/** Explains a missing permission to a signed-in user, and renders nothing otherwise. */
export function NotificationPermissionBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation(['notifications', 'common']);
  const {openSettings} = useServices().notifier;
  const user = useCurrentUser();
  const {permission, requestPermission} = useNotificationPermission();

  if (user && permission === 'undetermined') {
    return (
      <Banner
        icon={mdiBellRingOutline}
        title={t('permission.offerTitle')}
        message={t('permission.offerMessage')}
        action={{label: t('permission.turnOn'), onPress: requestPermission}}
        style={style}
      />
    );
  }
  if (user && permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={mdiBellOffOutline}
        title={t('permission.deniedTitle')}
        message={t(openSettings ? 'permission.deniedMessage' : 'permission.deniedInBrowserMessage')}
        action={openSettings && {label: t('common:settings'), onPress: openSettings}}
        style={style}
      />
    );
  }
  return null;
}
