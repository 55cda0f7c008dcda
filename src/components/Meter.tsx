import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';

export interface MeterSegment {
  value: number;
  color?: 'primary' | 'success' | 'highlight' | 'danger' | 'textSecondary';
}

interface Props {
  /** The accessibility label. */
  label: string;
  segments: readonly MeterSegment[];
  max: number;
  style?: StyleProp<ViewStyle>;
}

export function Meter({label, segments, max, style}: Props) {
  const {colors} = useAppTheme();
  const visibleSegments = segments.filter(segment => segment.value > 0);
  const total = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);
  const upperBound = Math.max(max, total);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(upperBound)}
      aria-valuenow={Math.round(total)}
      style={[styles.track, {backgroundColor: colors.surfaceRaised}, style]}
    >
      {visibleSegments.map(({value, color = 'primary'}, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {width: `${(100 * value) / upperBound}%`, backgroundColor: colors[color]},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', gap: 2, height: 7, borderRadius: radius.pill, overflow: 'hidden'},
  segment: {flexShrink: 1, minWidth: 4},
});
