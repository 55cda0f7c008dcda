import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ManagedProfile} from '../../../api/schema';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {useItemMenu} from '../../../hooks/useItemMenu';
import {spacing} from '../../../theme/tokens';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';
import {useManagedProfile} from '../useManagedProfile';
import {NewProfileSheet} from './NewProfileSheet';
import {ManagedProfileMenu} from './ManagedProfileMenu';

export function ProfileSection({profiles}: {profiles: ManagedProfile[]}) {
  const {t} = useTranslation('navigation');
  const {openMenu, menuProps} = useItemMenu<ManagedProfile>();
  const [isChoosingKind, setIsChoosingKind] = useState(false);

  return (
    <>
      <View style={styles.section}>
        <SectionHeader
          title={t('screen.OrganizerProfiles')}
          action={{label: t('screen.NewProfile'), onPress: () => setIsChoosingKind(true)}}
        />
        <ListGroup>
          {profiles.map(item => (
            <ProfileRow key={item.profile.id} item={item} onPress={() => openMenu(item)} />
          ))}
        </ListGroup>
      </View>
      {menuProps && <ManagedProfileMenu {...menuProps} />}
      <NewProfileSheet isOpen={isChoosingKind} onClose={() => setIsChoosingKind(false)} />
    </>
  );
}

function ProfileRow({item, onPress}: {item: ManagedProfile; onPress: () => void}) {
  const {summary} = useManagedProfile(item);

  return (
    <ListRow
      leading={<ProfileAvatar profile={item.profile} />}
      title={item.profile.name}
      subtitle={summary}
      hasChevron
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md},
});
