import {useTranslation} from 'react-i18next';
import type {Profile} from '../../api/schema';
import {Banner} from '../../components/Banner';
import {mdiCancel} from '../../theme/icons.generated';
import {useBlock} from './useBlock';

export function BlockedBanner({profile}: {profile: Profile}) {
  const {t} = useTranslation('moderation');
  const {unblockProfile} = useBlock(profile);

  if (!profile.isBlocked) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={mdiCancel}
      title={t('banner.title')}
      message={t('banner.message')}
      action={{label: t('unblock.action'), onPress: unblockProfile}}
    />
  );
}
