import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ProfileCard} from '../../api/schema';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {sizes, spacing} from '../../theme/tokens';
import {ProfileAvatar} from './ProfileAvatar';
import {useProfileLink} from './useProfileLink';

interface Props {
  profile: ProfileCard;
  variant?: 'plain' | 'card';
  style?: StyleProp<ViewStyle>;
}

/** The avatar, name and role of a school or teacher, which opens their page. */
export function ProfileLink({profile, variant = 'plain', style}: Props) {
  const {roleLabel, openProfile} = useProfileLink(profile);
  const Container = variant === 'card' ? Card : Touchable;

  return (
    <Container
      role="link"
      onPress={openProfile}
      style={[styles.link, variant === 'card' && styles.card, style]}
    >
      <ProfileAvatar profile={profile} size={40} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {profile.name}
        </Text>
        <Text variant="secondary">{roleLabel}</Text>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  card: {paddingVertical: 10, paddingLeft: 10},
  text: {flexShrink: 1},
});
