import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {EventDetail, Registration} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {CardSegment} from '../../../components/lists/CardSegment';
import {SearchField} from '../../../components/SearchField';
import {useContentStyle} from '../../../components/useContentStyle';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useItemMenu} from '../../../hooks/useItemMenu';
import {useRefreshControl, type RefreshableQuery} from '../../../hooks/useRefreshControl';
import {spacing} from '../../../theme/tokens';
import {buildAttendeeRows, type AttendeeListRow} from '../attendeeRows';
import {useCheckIns} from '../useCheckIns';
import {useConfirmAttendee} from '../useConfirmAttendee';
import {AttendeeMenu} from './AttendeeMenu';
import {AttendeeRow} from './AttendeeRow';
import {AttendeeSummary} from './AttendeeSummary';
import {GroupHeading} from './GroupHeading';
import {NoAttendees} from './NoAttendees';

/** In screen heights. */
const RENDERED_WINDOW_SIZE = 5;

interface Props {
  event: EventDetail;
  registrations: Registration[];
  query: RefreshableQuery;
}

export function AttendeeList({event, registrations, query}: Props) {
  const {t} = useTranslation('attendees');
  const contentStyle = useContentStyle();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const refreshControl = useRefreshControl(query);
  const isOnline = useIsOnline();
  const {hasCheckedIn, setCheckIn} = useCheckIns();
  const {confirmAttendee, confirmingId} = useConfirmAttendee();
  const [typedText, setTypedText] = useState('');
  const [isWaitlistExpanded, setIsWaitlistExpanded] = useState(false);
  const {openMenu, menuProps} = useItemMenu<Registration>();
  const searchText = useDeferredValue(typedText);
  const rows = useMemo(
    () => buildAttendeeRows(registrations, {searchText, isWaitlistExpanded}),
    [registrations, searchText, isWaitlistExpanded],
  );

  function renderRow(row: AttendeeListRow) {
    switch (row.kind) {
      case 'heading':
        return <GroupHeading group={row.group} count={row.count} />;
      case 'expander':
        return (
          <CardSegment isLast>
            <Button
              variant="link"
              label={t('showMore', {count: row.hiddenCount})}
              onPress={() => setIsWaitlistExpanded(true)}
            />
          </CardSegment>
        );
      case 'attendee':
        return (
          <AttendeeRow
            registration={row.registration}
            isFirst={row.isFirst}
            isLast={row.isLast}
            isCheckedIn={hasCheckedIn(row.registration)}
            isConfirming={row.registration.id === confirmingId}
            isOnline={isOnline}
            onSetCheckIn={setCheckIn}
            onConfirm={event.registrationState === 'ended' ? undefined : confirmAttendee}
            onOpenMenu={openMenu}
          />
        );
    }
  }

  const hasRegistrations = registrations.length > 0;
  const header = (
    <View style={styles.header}>
      <AttendeeSummary event={event} checkedInCount={registrations.filter(hasCheckedIn).length} />
      {hasRegistrations && (
        <SearchField label={t('search')} value={typedText} onChangeText={setTypedText} />
      )}
    </View>
  );
  const emptyState = hasRegistrations ? (
    <EmptyState
      title={t('noMatches.title')}
      description={t('noMatches.description')}
      secondaryAction={{label: t('noMatches.action'), onPress: () => setTypedText('')}}
    />
  ) : (
    <NoAttendees event={event} />
  );

  return (
    <>
      <FlatList
        data={rows}
        renderItem={({item}) => renderRow(item)}
        windowSize={RENDERED_WINDOW_SIZE}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, styles.content, {paddingBottom}]}
      />
      {menuProps && <AttendeeMenu {...menuProps} isSeries={event.seriesId !== undefined} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingTop: spacing.xs},
  header: {gap: spacing.md},
});
