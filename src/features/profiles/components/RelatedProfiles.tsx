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

const MEMBER_WIDTH = 76;

function TeamMember({teacher}: {teacher: ProfileCard}) {
  const {roleLabel, openProfile} = useProfileLink(teacher);
  const width = MEMBER_WIDTH * useWindowDimensions().fontScale;

  return (
    <Touchable
      role="link"
      aria-label={`${teacher.name}, ${roleLabel}`}
      onPress={openProfile}
      style={[styles.member, {width}]}
    >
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
  member: {alignItems: 'center', gap: 6},
  school: {flexGrow: 1},
});
