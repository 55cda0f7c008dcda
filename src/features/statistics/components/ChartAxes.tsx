import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text, type TextProps} from '../../../components/Text';
import {useFormatters} from '../../../i18n/formatters';
import type {ChartBar} from '../chartBars';

export const AXIS_LINE_HEIGHT = 14;
/** From this count, bars are narrow enough for a label between two of them to read as either. */
const NARROW_BAR_COUNT = 14;
const MIN_WINDOW_WIDTH_FOR_THREE_LABELS = 340;

function AxisLabel({style, ...textProps}: TextProps) {
  return (
    <Text
      {...textProps}
      variant="secondary"
      maxFontSizeMultiplier={1.3}
      style={[styles.label, style]}
    />
  );
}

export function ValueAxis({ticks, height}: {ticks: number[]; height: number}) {
  const {formatNumber} = useFormatters();
  return (
    <View aria-hidden style={[styles.valueAxis, {height}]}>
      {ticks.map(tick => (
        <AxisLabel key={tick}>{formatNumber(tick)}</AxisLabel>
      ))}
    </View>
  );
}

/** Labels the first, the middle and the last bar. */
export function DateAxis({bars}: {bars: ChartBar[]}) {
  const {formatDate} = useFormatters();
  const {width, fontScale} = useWindowDimensions();
  const barCount = bars.length;
  const hasMiddleBar = barCount > 1 && (barCount % 2 === 1 || barCount >= NARROW_BAR_COUNT);
  const hasMiddleLabel = hasMiddleBar && width >= MIN_WINDOW_WIDTH_FOR_THREE_LABELS * fontScale;
  const middleBar = hasMiddleLabel ? bars[Math.floor(barCount / 2)] : undefined;
  const outerBars = bars.filter((_bar, index) => index === 0 || index === barCount - 1);
  return (
    <View aria-hidden style={styles.dateAxis}>
      {outerBars.map(({startDate}) => (
        <AxisLabel key={startDate} align="center" style={{minWidth: `${100 / barCount}%`}}>
          {formatDate(startDate, 'short')}
        </AxisLabel>
      ))}
      {middleBar && (
        <AxisLabel align="center" style={styles.middleLabel}>
          {formatDate(middleBar.startDate, 'short')}
        </AxisLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  valueAxis: {justifyContent: 'space-between'},
  dateAxis: {flexDirection: 'row', justifyContent: 'space-between'},
  label: {fontSize: 11, lineHeight: AXIS_LINE_HEIGHT},
  middleLabel: {position: 'absolute', width: '100%'},
});
