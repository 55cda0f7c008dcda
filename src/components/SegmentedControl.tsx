import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radius, sizes, spacing} from '../theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

const SEGMENT_INSET = 3;

/** Gives short labels equal widths, and leaves room for one long label. */
const MIN_WIDTH_BY_OPTION_COUNT: Record<number, `${number}%`> = {2: '42%', 3: '26%'};

interface Props<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: ReadonlyArray<{value: Value; label: string}>;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Segments share the width, and wrap to a second line when their labels do not fit. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  const styles = useStyles();
  const minWidth = MIN_WIDTH_BY_OPTION_COUNT[options.length] ?? sizes.touchTarget;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, {minWidth}]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="control" tone={isSelected ? 'onPrimary' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radius.input,
      backgroundColor: colors.surfaceRaised,
    },
    touchTarget: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      padding: SEGMENT_INSET,
      borderRadius: radius.input,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radius.input - SEGMENT_INSET,
    },
    selected: {backgroundColor: colors.primary},
  }),
);
