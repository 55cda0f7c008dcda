import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import type {CalendarImport} from '../../../api/schema';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useContentStyle} from '../../../components/useContentStyle';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {spacing} from '../../../theme/tokens';
import {buildPreviewRows, type PreviewRow, type PreviewTab} from '../previewRows';
import type {ImportValues} from '../useImportForm';
import {ImportItemCard} from './ImportItemCard';
import {PreviewSummary} from './PreviewSummary';
import {SkippedEntryRow, SkipReasonRow} from './SkippedRows';

const TABS = ['items', 'skippedEntries'] as const;

interface Props {
  preview: CalendarImport;
  values: ImportValues;
  isImporting: boolean;
  onImport: () => void;
}

export function ImportPreview({preview, values, isImporting, onImport}: Props) {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const contentStyle = useContentStyle('narrow');
  const hasItems = preview.items.length > 0;
  const [tab, setTab] = useState<PreviewTab>(hasItems ? 'items' : 'skippedEntries');
  const rows = useMemo(() => buildPreviewRows(preview, tab), [preview, tab]);

  function renderRow({item: row}: {item: PreviewRow}) {
    switch (row.kind) {
      case 'item':
        return <ImportItemCard item={row.item} danceStyles={values.styles} />;
      case 'reason':
        return <SkipReasonRow reason={row.reason} count={row.count} />;
      case 'skippedEntry':
        return <SkippedEntryRow title={row.title} isLast={row.isLast} />;
    }
  }

  const header = (
    <View style={styles.header}>
      <PreviewSummary preview={preview} values={values} />
      {hasItems && preview.skippedEntries.length > 0 && (
        <SegmentedControl
          label={t('preview.title')}
          options={TABS.map(value => ({
            value,
            label: t(`preview.tabs.${value}`, {total: preview[value].length}),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </View>
  );

  return (
    <Screen width="narrow">
      <ScreenHeader title={t('preview.title')} onBack={navigation.goBack} />
      <FlatList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(_row, index) => String(index)}
        ListHeaderComponent={header}
        contentContainerStyle={[contentStyle, styles.list]}
      />
      <ActionBar>
        {hasItems ? (
          <Button
            label={t('preview.submit', {count: preview.items.length})}
            isLoading={isImporting}
            isDimmed={!isOnline}
            onPress={onImport}
          />
        ) : (
          <Button label={t('file.change')} onPress={navigation.goBack} />
        )}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs},
  list: {paddingBottom: spacing.xl},
});
