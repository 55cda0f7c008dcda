import type {CalendarImport, ImportItem, ImportSkipReason, SkippedEntry} from '../../api/schema';

export type PreviewTab = 'items' | 'skippedEntries';

export type PreviewRow =
  | {kind: 'item'; item: ImportItem}
  | {kind: 'reason'; reason: ImportSkipReason; count: number}
  | {kind: 'skippedEntry'; title: string; isLast: boolean};

/** What the organizer can fix comes first; years of past entries come last. */
const REASON_RANKS: Partial<Record<ImportSkipReason, number>> = {
  cancelled: 1,
  too_far_ahead: 2,
  already_imported: 3,
  past: 4,
};

function buildSkippedRows(entries: SkippedEntry[]): PreviewRow[] {
  const reasons = [...new Set(entries.map(({reason}) => reason))].sort(
    (first, second) => (REASON_RANKS[first] ?? 0) - (REASON_RANKS[second] ?? 0),
  );
  return reasons.flatMap((reason): PreviewRow[] => {
    const group = entries.filter(entry => entry.reason === reason);
    const entryRows = group.map(({title}, index): PreviewRow => ({
      kind: 'skippedEntry',
      title,
      isLast: index === group.length - 1,
    }));
    return [{kind: 'reason', reason, count: group.length}, ...entryRows];
  });
}

export function buildPreviewRows(preview: CalendarImport, tab: PreviewTab): PreviewRow[] {
  return tab === 'items'
    ? preview.items.map(item => ({kind: 'item', item}))
    : buildSkippedRows(preview.skippedEntries);
}

export function countOccurrences(items: ImportItem[]): number {
  return items.reduce((count, {occurrences}) => count + occurrences.length, 0);
}
