import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {flattenPages} from '../../../api/pagination';
import type {EventCardList} from '../../../api/schema';
import {EmptyState} from '../../../components/EmptyState';
import {ListPlaceholder} from '../../../components/lists/ListPlaceholder';
import type {PagedQuery} from '../../../components/lists/pagedQuery';
import {PageFooter} from '../../../components/lists/PageFooter';
import {SectionHeader} from '../../../components/SectionHeader';
import {ContentWidthContext} from '../../../components/useContentStyle';
import {spacing} from '../../../theme/tokens';
import {EventCard} from '../../events/components/EventCard';
import {EventListSkeleton} from '../../events/components/EventListSkeleton';

export type UpcomingEventsQuery = PagedQuery & {currentData?: {pages: EventCardList[]}};

interface Props {
  query: UpcomingEventsQuery;
  isFollowed: boolean;
  canEdit?: boolean;
}

export function UpcomingEvents({query, isFollowed, canEdit = false}: Props) {
  const {t} = useTranslation('profiles');
  const events = flattenPages(query.currentData);
  const dancerHint = t(isFollowed ? 'noEvents.following' : 'noEvents.follow');

  return (
    <View style={styles.section}>
      <SectionHeader title={t('upcomingEvents')} />
      {events.map(event => (
        <EventCard key={event.id} event={event} showsDate />
      ))}
      {events.length > 0 ? (
        <PageFooter query={query} />
      ) : (
        <ListPlaceholder
          query={query}
          hasResponse={query.currentData !== undefined}
          emptyState={
            <EmptyState
              title={t('noEvents.title')}
              description={canEdit ? t('noEvents.publish') : dancerHint}
            />
          }
          skeleton={
            <ContentWidthContext value="narrow">
              <EventListSkeleton hasDaySeparator={false} />
            </ContentWidthContext>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
});
