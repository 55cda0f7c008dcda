import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportItem, ImportOccurrence} from '../../../api/schema';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../i18n/formatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {
  mdiAlertOutline,
  mdiChevronDown,
  mdiChevronUp,
  mdiRepeat,
} from '../../../theme/icons.generated';
import {radius, sizes, spacing} from '../../../theme/tokens';
import {EventThumbnail} from '../../events/components/EventThumbnail';

interface Props {
  item: ImportItem;
  danceStyles: string[];
}

export const ImportItemCard = memo(function ImportItemCardView({item, danceStyles}: Props) {
  const {t} = useTranslation('calendar');
  const styles = useStyles();
  const {formatDateTimeRange} = useFormatters();
  const [firstOccurrence] = item.occurrences;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <EventThumbnail event={{id: item.title, styles: danceStyles}} size={60} />
        <View style={styles.text}>
          <Text variant="label" tone="accent">
            {firstOccurrence && formatDateTimeRange(firstOccurrence.startAt, firstOccurrence.endAt)}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {item.venue}
          </Text>
        </View>
      </View>
      {item.occurrences.length > 1 && <SeriesDates occurrences={item.occurrences} />}
      {item.warnings.map(warning => (
        <View key={warning} style={styles.warning}>
          <Icon path={mdiAlertOutline} size={18} tone="warning" />
          <Text variant="secondary" tone="warning" style={styles.text}>
            {t(`warnings.${warning}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
});

function SeriesDates({occurrences}: {occurrences: ImportOccurrence[]}) {
  const {t} = useTranslation(['calendar', 'eventEditor']);
  const styles = useStyles();
  const {formatDate, formatDateTimeRange} = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const lastOccurrence = occurrences.at(-1);
  const lastDate = lastOccurrence && formatDate(lastOccurrence.startAt, 'short');

  return (
    <View style={styles.series}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon path={mdiRepeat} size={18} tone="secondary" />
        <Text variant="control" style={styles.text}>
          {`${t('preview.dateCount', {count: occurrences.length})} · ${t('eventEditor:recurrence.untilDate', {date: lastDate})}`}
        </Text>
        <Icon path={isExpanded ? mdiChevronUp : mdiChevronDown} size={20} tone="secondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.dates}>
          {occurrences.map(({startAt, endAt}, index) => (
            <Text key={index} variant="secondary">
              {formatDateTimeRange(startAt, endAt)}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {gap: spacing.md, marginTop: spacing.md, padding: spacing.md},
    heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    text: {flex: 1},
    warning: {flexDirection: 'row', gap: spacing.sm},
    series: {borderRadius: radius.thumbnail, backgroundColor: colors.background},
    toggle: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderRadius: radius.thumbnail,
    },
    dates: {gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs},
  }),
);
