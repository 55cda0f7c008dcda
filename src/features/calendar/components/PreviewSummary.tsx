import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CalendarImport} from '../../../api/schema';
import {EmptyState} from '../../../components/EmptyState';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';
import {joinFacts} from '../../../utils/text';
import {countOccurrences} from '../previewRows';
import type {ImportValues} from '../useImportForm';

interface Props {
  preview: CalendarImport;
  values: ImportValues;
}

export function PreviewSummary({preview: {items, skippedEntries}, values}: Props) {
  const {t} = useTranslation(['calendar', 'common']);

  if (items.length === 0) {
    const description = t(skippedEntries.length > 0 ? 'preview.allSkipped' : 'preview.noEntries');
    return <EmptyState title={t('preview.emptyTitle')} description={description} />;
  }
  const facts = [values.host.name, t(`common:eventTypePlural.${values.type}`), values.city.name];
  const occurrenceCount = countOccurrences(items);
  return (
    <View style={styles.summary}>
      <Text role="heading" aria-level={2} variant="sheetTitle">
        {t('preview.eventCount', {count: items.length})}
        {occurrenceCount > items.length && ` · ${t('preview.dateCount', {count: occurrenceCount})}`}
      </Text>
      <Text variant="secondary">{joinFacts(facts)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.xs},
});
