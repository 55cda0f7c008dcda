import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalDate} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/formatters';
import {spacing} from '../../../theme/tokens';
import type {RecurrenceValues, SeriesPreview} from '../form/recurrence';
import {useRecurrenceLabels} from '../useRecurrenceLabels';

interface Props {
  preview: SeriesPreview;
  onChange: (changes: Partial<RecurrenceValues>) => void;
}

export function SeriesDates({preview: {dates, includedDates, isOverLimit}, onChange}: Props) {
  const {t} = useTranslation('eventEditor');
  const {formatDate} = useFormatters();
  const {formatDateCount} = useRecurrenceLabels();
  const skippedDates = dates.filter(date => !includedDates.includes(date));
  const lastDate = includedDates.at(-1);

  function toggleDate(date: LocalDate) {
    const otherDates = skippedDates.filter(skippedDate => skippedDate !== date);
    onChange({
      skippedDates: skippedDates.includes(date) ? otherDates : [...otherDates, date].sort(),
    });
  }

  if (dates.length === 0) {
    return null;
  }
  return (
    <>
      {isOverLimit && lastDate !== undefined && (
        <Button
          variant="secondary"
          isCompact
          label={t('recurrence.endOn', {date: formatDate(lastDate, 'withYear')})}
          onPress={() => onChange({until: lastDate})}
        />
      )}
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text variant="bodyStrong" aria-live="polite" style={styles.dateCount}>
            {formatDateCount(includedDates)}
          </Text>
          <Text variant="secondary">{t('recurrence.skipHint')}</Text>
        </View>
        <ChipRow style={styles.dates}>
          {dates.map(date => (
            <Chip
              key={date}
              label={formatDate(date, 'short')}
              isSelected={!skippedDates.includes(date)}
              isStruckThrough={skippedDates.includes(date)}
              onPress={() => toggleDate(date)}
            />
          ))}
        </ChipRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  dateCount: {flexShrink: 1},
  dates: {columnGap: 6, rowGap: 0},
});
