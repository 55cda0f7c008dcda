import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventDetail} from '../../../api/schema';
import {ExpandableSection} from '../../../components/ExpandableSection';
import {ExpandableText} from '../../../components/ExpandableText';
import {SectionHeader} from '../../../components/SectionHeader';
import {spacing} from '../../../theme/tokens';
import {ProfileLink} from '../../catalog/ProfileLink';

/** The teachers and the description. */
export function EventAbout({event}: {event: EventDetail}) {
  const {t} = useTranslation('events');
  const hasOnlyTeachers = event.teachers.every(({role = 'teacher'}) => role === 'teacher');

  return (
    <>
      <ExpandableSection
        title={t(hasOnlyTeachers ? 'teachers' : 'teachersAndArtists')}
        items={event.teachers}
        collapsedCount={6}
        renderItems={teachers => (
          <View style={styles.teachers}>
            {teachers.map(teacher => (
              <ProfileLink key={teacher.id} profile={teacher} />
            ))}
          </View>
        )}
      />
      {event.description !== '' && (
        <View style={styles.description}>
          <SectionHeader title={t('about')} />
          <ExpandableText text={event.description} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  teachers: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.screen, rowGap: spacing.sm},
  description: {gap: 6},
});
