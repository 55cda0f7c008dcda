import {Pressable, StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {spacing} from '../../../theme/tokens';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {getAxisMaximum, type ChartBar} from '../chartBars';
import {AXIS_LINE_HEIGHT, DateAxis, ValueAxis} from './ChartAxes';

interface Props {
  label: string;
  bars: ChartBar[];
  selectedBar: ChartBar;
  describeBar: (bar: ChartBar) => string;
  onSelect: (bar: ChartBar) => void;
}

export function BarChart({label, bars, selectedBar, describeBar, onSelect}: Props) {
  const styles = useStyles();
  const height = useIsDesktop() ? 170 : 120;
  const axisMaximum = getAxisMaximum(Math.max(...bars.map(bar => bar.viewCount)));
  const ticks = [axisMaximum, axisMaximum / 2, 0];

  return (
    <View style={styles.chart}>
      <ValueAxis ticks={ticks} height={height} />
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
        <DateAxis bars={bars} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    chart: {flexDirection: 'row', gap: spacing.sm},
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
