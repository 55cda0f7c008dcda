import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ManagedProfile} from '../../api/schema';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useItemMenu} from '../../hooks/useItemMenu';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {mdiPlus} from '../../theme/icons.generated';
import {useIsDesktop} from '../../theme/useIsDesktop';
import {useListManagedProfilesQuery} from './api';
import {ManagedProfileCard} from './components/ManagedProfileCard';
import {NewProfileSheet} from './components/NewProfileSheet';
import {ManagedProfileMenu} from './components/ManagedProfileMenu';
import {ProfilesFallback} from './components/ProfilesFallback';
import {OrganizerGate} from './OrganizerGate';

export function OrganizerProfilesScreen() {
  return (
    <OrganizerGate>
      <ManagedProfiles />
    </OrganizerGate>
  );
}

function ManagedProfiles() {
  const {t} = useTranslation('navigation');
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const query = useListManagedProfilesQuery(undefined, {refetchOnMountOrArgChange: true});
  const refreshControl = useRefreshControl(query);
  const {openMenu, menuProps} = useItemMenu<ManagedProfile>();
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const profiles = query.data ?? [];

  const newProfileAction = {
    label: t('screen.NewProfile'),
    icon: mdiPlus,
    onPress: () => setIsChoosingKind(true),
  };
  const newProfileButton = isDesktop ? (
    <Button {...newProfileAction} variant="secondary" isCompact />
  ) : (
    <IconButton {...newProfileAction} />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('screen.OrganizerProfiles')}
        onBack={isDesktop ? undefined : navigation.goBack}
        actions={profiles.length > 0 && newProfileButton}
      />
      {profiles.length > 0 ? (
        <ScreenScrollView refreshControl={refreshControl}>
          {profiles.map(item => (
            <ManagedProfileCard key={item.profile.id} item={item} onOpenMenu={openMenu} />
          ))}
        </ScreenScrollView>
      ) : (
        <ProfilesFallback query={query} />
      )}
      {menuProps && <ManagedProfileMenu {...menuProps} />}
      <NewProfileSheet isOpen={isChoosingKind} onClose={() => setIsChoosingKind(false)} />
    </Screen>
  );
}
