import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {EventCard as EventCardData} from '../../../api/schema';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormatters, type Formatters} from '../../../i18n/formatters';
import {sizes, spacing} from '../../../theme/tokens';
import {joinFacts, makeNonBreaking} from '../../../utils/text';
import {countLocalDays, getToday, isMultiDayEvent} from '../../../utils/wallClock';
import {useStyleCatalog} from '../../catalog/useStyleCatalog';
import {FollowStar} from '../../follows/FollowStar';
import {getEventFollowTarget} from '../getEventFollowTarget';
import {useEventBadge} from '../useEventBadge';
import {EventThumbnail} from './EventThumbnail';

const MIN_SHOWN_DISTANCE_KM = 1;
const MIN_REGULAR_WIDTH = 360;
const MIN_STYLE_NAMES_WIDTH = 64;
const NARROW_THUMBNAIL_SIZE = 72;

interface Props {
  event: EventCardData;
  /** Adds the day to the overline, for a list without day separators. */
  showsDate?: boolean;
  /** Replaces the card's own badge. A new object on each render defeats the memoization. */
  badge?: BadgeProps;
  /** The card has no star and cannot be pressed. */
  isPreview?: boolean;
}

function formatSchedule({event, showsDate}: Props, formatters: Formatters): string {
  const {startAt, endAt} = event;
  if (isMultiDayEvent(startAt, endAt)) {
    return formatters.formatEventDates(startAt, endAt);
  }
  const time = formatters.formatStartTime(startAt, endAt);
  if (!showsDate) {
    return time;
  }
  const dayCount = countLocalDays(getToday(), startAt);
  const isWithinWeek = dayCount >= 0 && dayCount < 7;
  return `${formatters.formatDate(startAt, isWithinWeek ? 'shortWeekday' : 'short')} ${time}`;
}

export const EventCard = memo(function EventCardView({event, showsDate, badge, isPreview}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const {formatStyleNames} = useStyleCatalog();
  const {width, fontScale} = useWindowDimensions();
  const defaultBadge = useEventBadge(event);
  const shownBadge = badge ?? defaultBadge;
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const titleLineCount = Math.max(2, Math.round(2 * fontScale));
  const {distanceKm = 0} = event;
  const distance = distanceKm >= MIN_SHOWN_DISTANCE_KM && formatters.formatDistance(distanceKm);
  const cityLine = joinFacts([event.city, distance]);
  const openEvent = () => navigation.navigate('EventDetail', {eventId: event.id});

  return (
    <View style={styles.container}>
      <Card onPress={isPreview ? undefined : openEvent} style={styles.card}>
        <EventThumbnail event={event} size={isNarrow ? NARROW_THUMBNAIL_SIZE : sizes.thumbnail} />
        <View style={styles.content}>
          <Text variant="overline" style={styles.overline}>
            <Text variant="overline" tone="accent">
              {formatSchedule({event, showsDate}, formatters)}
            </Text>
            {` · ${makeNonBreaking(t(`eventType.${event.type}`))}`}
          </Text>
          <Text variant="cardTitle" numberOfLines={titleLineCount}>
            {event.title}
          </Text>
          {isNarrow ? (
            <View>
              <Text variant="secondary" numberOfLines={1}>
                {event.venue}
              </Text>
              <Text variant="secondary">{cityLine}</Text>
            </View>
          ) : (
            <View style={styles.location}>
              <Text variant="secondary" numberOfLines={1} style={styles.venue}>
                {event.venue}
              </Text>
              <Text variant="secondary" numberOfLines={1} style={styles.city}>
                {`\u00a0· ${cityLine}`}
              </Text>
            </View>
          )}
          <View style={styles.footer}>
            <Text
              variant="secondary"
              tone="default"
              numberOfLines={1}
              style={[styles.styleNames, {flexBasis: MIN_STYLE_NAMES_WIDTH * fontScale}]}
            >
              {formatStyleNames(event.styles)}
            </Text>
            {shownBadge && <Badge {...shownBadge} />}
          </View>
        </View>
      </Card>
      {!isPreview && <FollowStar {...getEventFollowTarget(event)} style={styles.star} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  card: {flexGrow: 1, flexDirection: 'row', gap: 14, padding: spacing.md},
  content: {flex: 1, gap: 3},
  overline: {paddingTop: 3, paddingBottom: 2, paddingRight: spacing.xl},
  location: {flexDirection: 'row'},
  venue: {flexShrink: 1},
  city: {flexShrink: 0, maxWidth: '70%'},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 'auto',
  },
  styleNames: {flexGrow: 1, flexShrink: 1},
  // The star is a sibling of the card, because a button must not contain another control.
  star: {position: 'absolute', top: 2, right: 2},
});
