import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Profile, ProfileCard} from '../../../api/schema';
import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radius, spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {joinFacts} from '../../../utils/text';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';
import {useProfileLink} from '../../catalog/useProfileLink';
import {useStyleCatalog} from '../../catalog/useStyleCatalog';
import {FollowButton} from '../../follows/FollowButton';
import {getProfileFollowTarget} from '../getProfileFollowTarget';

interface Props {
  profile: ProfileCard;
  detail?: Profile;
}

function ProfileSummary({profile, detail}: Props) {
  const {t} = useTranslation('profiles');
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const {getStyleName} = useStyleCatalog();
  const {roleLabel} = useProfileLink(profile);
  const followerCount = detail?.followerCount ?? 0;
  const facts = [
    profile.kind === 'school' ? t('danceSchool') : roleLabel,
    profile.city,
    followerCount > 0 && t('followers', {count: followerCount}),
  ];

  return (
    <View style={isDesktop && styles.desktopSummary}>
      <Text
        role="heading"
        variant={isDesktop ? 'screenTitle' : 'detailTitle'}
        maxFontSizeMultiplier={1.4}
      >
        {profile.name}
      </Text>
      <Text tone="secondary">{joinFacts(facts)}</Text>
      <View style={styles.badges}>
        {profile.styles.map(slug => (
          <Badge key={slug} tone="accent" label={getStyleName(slug)} />
        ))}
      </View>
    </View>
  );
}

export function ProfileHeading(props: Props) {
  const {profile, detail} = props;
  const styles = useStyles();
  const isDesktop = useIsDesktop();

  return (
    <View style={styles.heading}>
      <View style={[styles.row, isDesktop && styles.desktopRow]}>
        <View style={styles.avatarFrame}>
          <ProfileAvatar profile={profile} size={isDesktop ? 144 : 88} />
        </View>
        {isDesktop && <ProfileSummary {...props} />}
        <View style={styles.followButton}>
          {!detail?.isBlocked && (
            <FollowButton {...getProfileFollowTarget(profile)} isCompact={!isDesktop} />
          )}
        </View>
      </View>
      {!isDesktop && <ProfileSummary {...props} />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    heading: {gap: spacing.sm},
    row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, marginTop: -spacing.sm},
    desktopRow: {gap: spacing.xl, marginTop: 0},
    // The avatar overlaps the cover.
    avatarFrame: {
      marginTop: -52,
      marginLeft: -spacing.xs,
      padding: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.background,
    },
    followButton: {flexShrink: 1, marginLeft: 'auto'},
    desktopSummary: {flex: 1},
    badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 10},
  }),
);
