import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Spinner} from '../../../components/Spinner';
import {useConfirm} from '../../../components/useConfirm';
import {useAppDispatch} from '../../../state/hooks';
import {mdiCancel, mdiLogout, mdiTrashCanOutline} from '../../../theme/icons.generated';
import {signOut} from '../../auth/signOut';
import {DownloadDataRow} from './DownloadDataRow';
import {SettingsSection} from './SettingsSection';

export function AccountSection() {
  const {t} = useTranslation(['account', 'common', 'navigation']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('common:signOut'),
    });
    if (isConfirmed) {
      setIsSigningOut(true);
      await dispatch(signOut());
    }
  }

  return (
    <SettingsSection title={t('section.account')}>
      <ListGroup>
        <ListRow
          icon={mdiCancel}
          title={t('navigation:screen.BlockedProfiles')}
          hasChevron
          onPress={() => navigation.navigate('BlockedProfiles')}
        />
        <DownloadDataRow />
        <ListRow
          icon={mdiLogout}
          title={t('common:signOut')}
          trailing={isSigningOut && <Spinner />}
          disabled={isSigningOut}
          onPress={confirmSignOut}
        />
        <ListRow
          icon={mdiTrashCanOutline}
          title={t('deletion.open')}
          isDanger
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </SettingsSection>
  );
}
