import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Profile} from '../../../api/schema';
import {ExpandableText} from '../../../components/ExpandableText';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {RowLink} from '../../../components/RowLink';
import {SectionHeader} from '../../../components/SectionHeader';
import {WebsiteRow} from '../../../components/WebsiteRow';
import {useExternalLinks} from '../../../hooks/useExternalLinks';
import {mdiMapMarkerOutline} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {formatVenue} from '../../venue/formatVenue';
import {RelatedProfiles} from './RelatedProfiles';

function AddressRow({profile}: {profile: Profile}) {
  const {t} = useTranslation('events');
  const {openMap} = useExternalLinks();
  const {name, address, city, lat, lng, hasPin} = profile;
  // Without a pin the coordinates are the city's, so the map searches for the address near them.
  const query = hasPin ? undefined : formatVenue(address, city);

  return (
    <ListRow
      icon={mdiMapMarkerOutline}
      title={address || city}
      subtitle={address && city}
      trailing={
        <RowLink
          label={t('map')}
          aria-label={t('showOnMap')}
          onPress={() => openMap({lat, lng, label: name, query})}
        />
      }
    />
  );
}

/** The bio, the address and website, and the team of a school or the schools of a teacher. */
export function ProfileAbout({profile}: {profile: Profile}) {
  const {t} = useTranslation('profiles');
  const isDesktop = useIsDesktop();
  const {bio, websiteUrl = ''} = profile;
  // On desktop even a city alone gets its row, so that the side column is never empty.
  const showsAddress = profile.address !== '' || profile.hasPin || isDesktop;

  return (
    <>
      {bio !== '' && (
        <View style={styles.bio}>
          {isDesktop && <SectionHeader title={t('about')} />}
          <ExpandableText text={bio} />
        </View>
      )}
      {(showsAddress || websiteUrl !== '') && (
        <ListGroup>
          {showsAddress && <AddressRow profile={profile} />}
          {websiteUrl !== '' && <WebsiteRow url={websiteUrl} />}
        </ListGroup>
      )}
      <RelatedProfiles profile={profile} />
    </>
  );
}

const styles = StyleSheet.create({
  bio: {gap: spacing.sm},
});
