import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radius, sizes, spacing} from '../theme/tokens';
import {FormField} from './FormField';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MIN_CARD_WIDTH = 100;

interface Props<Value> {
  label: string;
  options: ReadonlyArray<{value: Value; label: string; description?: string}>;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
}

/** A labelled single choice between a few options that each need a line of description. */
export function OptionCards<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>) {
  const styles = useStyles();
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;

  return (
    <FormField {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.group}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.card, {flexBasis}, isSelected && styles.selected]}
            >
              <Text variant="bodyStrong" tone={isSelected ? 'accent' : 'default'}>
                {option.label}
              </Text>
              {option.description ? <Text variant="secondary">{option.description}</Text> : null}
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles(({colors, fills}) =>
  StyleSheet.create({
    group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    card: {
      flexGrow: 1,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 10,
      paddingVertical: spacing.md,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.accentBorder, backgroundColor: fills.accent},
  }),
);
