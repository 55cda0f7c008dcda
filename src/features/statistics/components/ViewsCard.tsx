import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DailyViews, LocalDate} from '../../../api/schema';
import {Card} from '../../../components/Card';
import type {DateRange} from '../../../components/DateRangeChip';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/formatters';
import {mdiChartBar, mdiChevronLeft, mdiChevronRight} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {buildChartBars, type ChartBar} from '../chartBars';
import {BarChart} from './BarChart';

const MAX_BAR_COUNTS = {phone: 42, desktop: 92};

interface Props {
  dailyViews: DailyViews[];
  range: Partial<DateRange>;
}

export function ViewsCard({dailyViews, range: {startDate, endDate}}: Props) {
  const {t} = useTranslation('statistics');
  const {formatDateRange} = useFormatters();
  const maxBarCount = MAX_BAR_COUNTS[useIsDesktop() ? 'desktop' : 'phone'];
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const {unit, bars} = useMemo(
    () => buildChartBars(dailyViews, {startDate, endDate}, maxBarCount),
    [dailyViews, startDate, endDate, maxBarCount],
  );
  const maxViewCount = Math.max(...bars.map(bar => bar.viewCount));
  const selectedBar =
    bars.find(bar => bar.startDate === selectedDate) ??
    bars.find(bar => bar.viewCount === maxViewCount);

  if (dailyViews.length === 0 || !selectedBar) {
    return (
      <Card style={styles.emptyCard}>
        <IconTile icon={mdiChartBar} />
        <Text variant="bodyStrong" align="center">
          {t('chart.empty')}
        </Text>
        <Text variant="secondary" align="center">
          {t('chart.emptyHint')}
        </Text>
      </Card>
    );
  }

  const title = t(`chart.title.${unit}`);
  const selectedIndex = bars.indexOf(selectedBar);
  // A bar is narrower than a thumb and is no tab stop, so these buttons reach each one too.
  const steps = [
    {label: t('chart.previous'), icon: mdiChevronLeft, bar: bars[selectedIndex - 1]},
    {label: t('chart.next'), icon: mdiChevronRight, bar: bars[selectedIndex + 1]},
  ];
  const describeBar = (bar: ChartBar) =>
    `${formatDateRange(bar.startDate, bar.endDate)} · ${t('viewCount', {count: bar.viewCount})}`;
  const selectBar = (bar: ChartBar) => setSelectedDate(bar.startDate);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text role="heading" aria-level={2} variant="bodyStrong">
            {title}
          </Text>
          <Text aria-live="polite" variant="secondary">
            {describeBar(selectedBar)}
          </Text>
        </View>
        {steps.map(({label, icon, bar}) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            variant="plain"
            tone="secondary"
            isDimmed={!bar}
            onPress={() => selectBar(bar ?? selectedBar)}
          />
        ))}
      </View>
      <BarChart
        label={title}
        bars={bars}
        selectedBar={selectedBar}
        describeBar={describeBar}
        onSelect={selectBar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: 10},
  emptyCard: {alignItems: 'center', gap: spacing.sm, padding: spacing.xl},
  heading: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm},
  title: {flex: 1},
});
