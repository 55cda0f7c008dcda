import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Member, MemberStatus, ProfileCard} from '../../../api/schema';
import {Avatar} from '../../../components/Avatar';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {MenuButton} from '../../../components/MenuButton';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {useItemMenu} from '../../../hooks/useItemMenu';
import {mdiEmailOutline} from '../../../theme/icons.generated';
import {sizes, spacing} from '../../../theme/tokens';
import {MemberMenu} from './MemberMenu';

// Pending comes first, so that a new invitation appears directly under the form.
const STATUSES: MemberStatus[] = ['pending', 'active'];

export function MemberSections({school, members}: {school: ProfileCard; members: Member[]}) {
  const {t} = useTranslation('team');
  const {openMenu, menuProps} = useItemMenu<Member>();
  const sections = STATUSES.map(status => ({
    status,
    items: members.filter(member => member.status === status),
  })).filter(({items}) => items.length > 0);

  return (
    <View style={styles.sections}>
      {sections.map(({status, items}) => (
        <View key={status} style={styles.section}>
          <SectionHeader title={`${t(`section.${status}.title`)} · ${items.length}`} />
          <ListGroup>
            {items.map(member => (
              <MemberRow key={member.id} member={member} onOpenMenu={() => openMenu(member)} />
            ))}
          </ListGroup>
          <Text variant="secondary">{t(`section.${status}.hint`)}</Text>
        </View>
      ))}
      {menuProps && <MemberMenu {...menuProps} school={school} />}
    </View>
  );
}

function MemberRow({member, onOpenMenu}: {member: Member; onOpenMenu: () => void}) {
  const {t} = useTranslation(['team', 'common']);
  const {email, role, status, isCurrentUser} = member;
  const localPartWords = email.replace(/@.*/, '').replace(/[._-]/g, ' ');

  return (
    <ListRow
      leading={
        status === 'pending' ? (
          <IconTile icon={mdiEmailOutline} tone="warning" size={sizes.touchTarget} />
        ) : (
          <Avatar name={localPartWords} />
        )
      }
      title={email}
      subtitle={`${t(`common:memberRole.${role}`)} · ${t(isCurrentUser ? 'you' : `status.${status}`)}`}
      trailing={<MenuButton itemName={email} onPress={onOpenMenu} style={styles.menuButton} />}
    />
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.lg},
  section: {gap: spacing.sm},
  menuButton: {marginHorizontal: -spacing.md},
});
