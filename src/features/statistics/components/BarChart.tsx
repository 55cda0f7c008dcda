import {Pressable, StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/formatters';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {getAxisMaximum, type ChartBar} from '../chartBars';

const AXIS_LINE_HEIGHT = 14;

interface Props {
  label: string;
  bars: ChartBar[];
  selectedBar: ChartBar;
  describeBar: (bar: ChartBar) => string;
  onSelect: (bar: ChartBar) => void;
}

export function BarChart({label, bars, selectedBar, describeBar, onSelect}: Props) {
  const styles = useStyles();
  const {formatDate, formatNumber} = useFormatters();
  const height = useIsDesktop() ? 170 : 120;
  const axisMaximum = getAxisMaximum(Math.max(...bars.map(bar => bar.viewCount)));
  const ticks = [axisMaximum, axisMaximum / 2, 0];
  const labelledIndexes = [0, Math.floor(bars.length / 2), bars.length - 1];
  const labelledBars = bars.filter((_bar, index) => labelledIndexes.includes(index));

  const renderAxisLabel = (text: string) => (
    <Text key={text} variant="secondary" maxFontSizeMultiplier={1.3} style={styles.axisLabel}>
      {text}
    </Text>
  );

  return (
    <View style={styles.chart}>
      <View aria-hidden style={[styles.valueAxis, {height}]}>
        {ticks.map(tick => renderAxisLabel(formatNumber(tick)))}
      </View>
      <View style={styles.plot}>
        <View style={{height}}>
          <View style={[styles.layer, styles.grid]}>
            {ticks.map(tick => (
              <View key={tick} style={styles.gridLine} />
            ))}
          </View>
          <View role="radiogroup" aria-label={label} style={[styles.layer, styles.bars]}>
            {bars.map(bar => (
              <Pressable
                key={bar.startDate}
                role="radio"
                aria-label={describeBar(bar)}
                aria-checked={bar === selectedBar}
                tabIndex={-1}
                onPress={() => onSelect(bar)}
                onHoverIn={() => onSelect(bar)}
                style={styles.column}
              >
                <View
                  style={[
                    styles.bar,
                    bar === selectedBar && styles.selectedBar,
                    {height: `${(100 * bar.viewCount) / axisMaximum}%`},
                  ]}
                />
              </Pressable>
            ))}
          </View>
        </View>
        <View aria-hidden style={[styles.dateAxis, bars.length === 1 && styles.centered]}>
          {labelledBars.map(bar => renderAxisLabel(formatDate(bar.startDate, 'short')))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    chart: {flexDirection: 'row', gap: spacing.sm},
    valueAxis: {justifyContent: 'space-between'},
    dateAxis: {flexDirection: 'row', justifyContent: 'space-between'},
    centered: {justifyContent: 'center'},
    axisLabel: {fontSize: 11, lineHeight: AXIS_LINE_HEIGHT},
    plot: {flex: 1},
    // The inset puts each grid line level with the middle of its label.
    layer: {
      position: 'absolute',
      top: AXIS_LINE_HEIGHT / 2,
      bottom: AXIS_LINE_HEIGHT / 2,
      width: '100%',
    },
    grid: {justifyContent: 'space-between'},
    gridLine: {height: 1, backgroundColor: colors.border},
    bars: {flexDirection: 'row'},
    column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
    bar: {width: '66%', maxWidth: 56, borderRadius: 3, backgroundColor: colors.primary},
    selectedBar: {minHeight: 3, backgroundColor: colors.highlight},
  }),
);
