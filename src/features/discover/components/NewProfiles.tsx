import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ProfileCard} from '../../../api/schema';
import {CardRow} from '../../../components/lists/CardRow';
import {SectionHeader} from '../../../components/SectionHeader';
import type {TabScreenProps} from '../../../navigation/routes';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {ProfileLink} from '../../catalog/ProfileLink';

const PHONE_PROFILE_COUNT = 10;
const DESKTOP_PROFILE_COUNT = 4;

export const NewProfiles = memo(function NewProfilesView({profiles}: {profiles: ProfileCard[]}) {
  const {t} = useTranslation(['discover', 'common']);
  const isDesktop = useIsDesktop();
  const navigation = useNavigation<TabScreenProps<'Discover'>['navigation']>();
  const openSchools = () => navigation.navigate('Search', {segment: 'schools'});

  return (
    <View>
      <SectionHeader
        title={t('newProfiles')}
        action={{label: t('common:seeAll'), onPress: openSchools}}
        style={styles.header}
      />
      {isDesktop ? (
        <CardRow columnCount={DESKTOP_PROFILE_COUNT}>
          {profiles.slice(0, DESKTOP_PROFILE_COUNT).map(profile => (
            <ProfileLink key={profile.id} profile={profile} variant="card" />
          ))}
        </CardRow>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {profiles.slice(0, PHONE_PROFILE_COUNT).map(profile => (
            <ProfileLink key={profile.id} profile={profile} variant="card" style={styles.card} />
          ))}
        </ScrollView>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {paddingBottom: 10},
  strip: {marginHorizontal: -spacing.screen, marginBottom: spacing.md},
  stripContent: {gap: 10, paddingHorizontal: spacing.screen},
  card: {maxWidth: 280},
});
