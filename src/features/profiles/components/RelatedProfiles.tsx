import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Profile, ProfileCard} from '../../../api/schema';
import {ExpandableSection} from '../../../components/ExpandableSection';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {spacing} from '../../../theme/tokens';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';
import {ProfileLink} from '../../catalog/ProfileLink';
import {useProfileLink} from '../../catalog/useProfileLink';

const MIN_MEMBER_WIDTH = 64;

function TeamMember({teacher}: {teacher: ProfileCard}) {
  const {openProfile} = useProfileLink(teacher);
  const minWidth = MIN_MEMBER_WIDTH * useWindowDimensions().fontScale;

  return (
    <Touchable role="link" onPress={openProfile} style={[styles.member, {minWidth}]}>
      <ProfileAvatar profile={teacher} size={60} />
      <Text variant="label" tone="default" align="center" numberOfLines={2}>
        {teacher.name}
      </Text>
    </Touchable>
  );
}

/** The team of a school, or the schools of a teacher. */
export function RelatedProfiles({profile}: {profile: Profile}) {
  const {t} = useTranslation('profiles');
  const relation = profile.kind === 'school' ? 'team' : 'schools';

  function renderProfile(relatedProfile: ProfileCard) {
    return relation === 'team' ? (
      <TeamMember key={relatedProfile.id} teacher={relatedProfile} />
    ) : (
      <ProfileLink
        key={relatedProfile.id}
        profile={relatedProfile}
        variant="card"
        style={styles.school}
      />
    );
  }

  return (
    <ExpandableSection
      title={t(relation)}
      items={profile[relation]}
      collapsedCount={4}
      renderItems={profiles => <View style={styles.profiles}>{profiles.map(renderProfile)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  profiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  member: {width: '22.5%', alignItems: 'center', gap: 6},
  school: {flexGrow: 1},
});
