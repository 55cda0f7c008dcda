import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ProfileCard as ProfileCardData} from '../../../api/schema';
import {Card} from '../../../components/Card';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../i18n/formatters';
import {radius, spacing} from '../../../theme/tokens';
import {joinFacts} from '../../../utils/text';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';
import {useProfileLink} from '../../catalog/useProfileLink';
import {useStyleCatalog} from '../../catalog/useStyleCatalog';
import {FollowStar} from '../../follows/FollowStar';
import {getProfileFollowTarget} from '../getProfileFollowTarget';

const AVATAR_SIZE = 60;
const MIN_SHOWN_DISTANCE_KM = 0.1;

interface Props {
  profile: ProfileCardData;
  /** A control that replaces the follow star. */
  trailing?: ReactNode;
}

export const ProfileCard = memo(function ProfileCardView({profile, trailing}: Props) {
  const {roleLabel, openProfile} = useProfileLink(profile);
  const {formatStyleNames} = useStyleCatalog();
  const {formatDistance} = useFormatters();
  const {distanceKm = 0} = profile;
  const distance = distanceKm >= MIN_SHOWN_DISTANCE_KM && formatDistance(distanceKm);

  return (
    <Card style={styles.card}>
      <Touchable role="link" onPress={openProfile} style={[styles.row, styles.link]}>
        <ProfileAvatar profile={profile} size={AVATAR_SIZE} />
        <View style={styles.text}>
          <Text variant="cardTitle" numberOfLines={2}>
            {profile.name}
          </Text>
          <Text variant="secondary">{joinFacts([roleLabel, profile.city, distance])}</Text>
          <Text variant="secondary" tone="default" numberOfLines={1}>
            {formatStyleNames(profile.styles)}
          </Text>
        </View>
      </Touchable>
      {trailing ?? <FollowStar {...getProfileFollowTarget(profile)} style={styles.star} />}
    </Card>
  );
});

export function ProfileCardSkeleton() {
  return (
    <Card style={styles.row}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.pill} />
      <View style={styles.skeletonLines}>
        <Skeleton width="60%" height={16} />
        <Skeleton width="75%" height={12} />
        <Skeleton width="45%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: spacing.md,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.md},
  link: {flex: 1, alignSelf: 'stretch', paddingRight: spacing.xs},
  text: {flex: 1, gap: 2},
  star: {marginRight: -spacing.sm},
  skeletonLines: {flex: 1, gap: spacing.sm},
});
