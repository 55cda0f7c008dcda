import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {ManagedProfile} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {MenuButton} from '../../../components/MenuButton';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';
import {useStyleCatalog} from '../../catalog/useStyleCatalog';
import {useManagedProfile} from '../useManagedProfile';

interface Props {
  item: ManagedProfile;
  onOpenMenu: (item: ManagedProfile) => void;
}

export function ManagedProfileCard({item, onOpenMenu}: Props) {
  const {profile, canEdit} = item;
  const {t} = useTranslation('organizer');
  const isDesktop = useIsDesktop();
  const {formatStyleNames} = useStyleCatalog();
  const {summary, openProfile, managerActions} = useManagedProfile(item);

  return (
    <Card role="group" aria-label={profile.name} style={styles.card}>
      <View style={styles.heading}>
        <Touchable role="link" onPress={openProfile} style={styles.link}>
          <ProfileAvatar profile={profile} size={isDesktop ? 64 : 44} />
          <View style={styles.text}>
            <Text variant="header" numberOfLines={2}>
              {profile.name}
            </Text>
            <Text variant="label">{summary}</Text>
            <Text variant="secondary" numberOfLines={2}>
              {`${profile.city} · ${formatStyleNames(profile.styles)}`}
            </Text>
          </View>
        </Touchable>
        <MenuButton
          itemName={profile.name}
          onPress={() => onOpenMenu(item)}
          style={styles.menuButton}
        />
      </View>
      <Divider bold />
      {canEdit ? (
        <View style={styles.actions}>
          {managerActions.map(action => (
            <Button
              key={action.label}
              {...action}
              variant="secondary"
              isCompact
              style={!isDesktop && styles.phoneAction}
            />
          ))}
        </View>
      ) : (
        <Text variant="secondary">{t('teacherMemberHint')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg, padding: spacing.lg},
  heading: {flexDirection: 'row', alignItems: 'center'},
  link: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  text: {flex: 1, gap: 2},
  menuButton: {marginRight: -spacing.md},
  phoneAction: {flexGrow: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
