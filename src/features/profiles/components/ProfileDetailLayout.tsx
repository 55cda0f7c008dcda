import type {ReactNode} from 'react';
import {StyleSheet, View, type ScrollViewProps} from 'react-native';
import type {Profile, ProfileCard} from '../../../api/schema';
import {CoverScreen} from '../../../components/CoverScreen';
import {loadNextPage} from '../../../components/lists/pagedQuery';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {useStyleCatalog} from '../../catalog/useStyleCatalog';
import {BlockedBanner} from '../../moderation/BlockedBanner';
import {ProfileAbout} from './ProfileAbout';
import {ProfileDetailSkeleton} from './ProfileDetailSkeleton';
import {ProfileHeaderActions} from './ProfileHeaderActions';
import {ProfileHeading} from './ProfileHeading';
import {ProfileTools} from './ProfileTools';
import {UpcomingEvents, type UpcomingEventsQuery} from './UpcomingEvents';

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  /** The card that was pressed, and `detail` once that has loaded. */
  profile: ProfileCard;
  detail?: Profile;
  eventsQuery: UpcomingEventsQuery;
  /** Replaces everything under the heading. */
  errorState?: ReactNode;
  onBack: () => void;
}

export function ProfileDetailLayout({
  profile,
  detail,
  eventsQuery,
  errorState,
  ...screenProps
}: Props) {
  const isDesktop = useIsDesktop();
  const family = useStyleCatalog().getFamily(profile.styles);

  return (
    <CoverScreen
      {...screenProps}
      hasShortCover
      cover={{seed: profile.id, family}}
      title={profile.name}
      width={isDesktop ? 'wide' : 'regular'}
      actions={<ProfileHeaderActions profile={profile} detail={detail} />}
      onEndReached={() => loadNextPage(eventsQuery)}
    >
      <ProfileHeading profile={profile} detail={detail} />
      {detail && <BlockedBanner profile={detail} />}
      {errorState ?? (
        <View style={isDesktop ? styles.columns : styles.sections}>
          <View style={[styles.sections, isDesktop && styles.sideColumn]}>
            {detail && <ProfileTools profile={detail} />}
            {detail ? <ProfileAbout profile={detail} /> : <ProfileDetailSkeleton />}
          </View>
          {!detail?.isBlocked && (
            <View style={isDesktop && styles.mainColumn}>
              <UpcomingEvents
                query={eventsQuery}
                isFollowed={profile.isFollowed}
                canEdit={detail?.canEdit}
              />
            </View>
          )}
        </View>
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.md},
  columns: {flexDirection: 'row', gap: spacing.desktop, paddingTop: spacing.md},
  sideColumn: {width: 340, gap: spacing.lg},
  mainColumn: {flex: 1},
});
