import {useState, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {spacing} from '../theme/tokens';
import {typography} from '../theme/typography';
import {useAppTheme} from '../theme/useAppTheme';
import {FormField, type FormFieldProps} from './FormField';
import {Icon} from './Icon';
import {useInputFrameStyles} from './useInputFrameStyles';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style'>, Pick<FormFieldProps, 'hint' | 'error' | 'style'> {
  label: string;
  /** Keeps `label` only as the accessibility label. */
  isLabelHidden?: boolean;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  icon?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  characterLimit,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {colors} = useAppTheme();
  const styles = useStyles();
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(error);
  const counter = characterLimit
    ? {count: Array.from(inputProps.value ?? '').length, limit: characterLimit}
    : undefined;

  return (
    <FormField
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      counter={counter}
      style={style}
    >
      <View
        style={[
          frameStyles.frame,
          isFocused && frameStyles.focused,
          isInvalid && frameStyles.invalid,
        ]}
      >
        {icon ? <Icon path={icon} tone="secondary" /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      outlineWidth: 0,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      // Safari on iOS zooms the page when an input under 16 px is focused.
      fontSize: 16,
    },
    multiline: {minHeight: 120, maxHeight: 240, textAlignVertical: 'top'},
  }),
);
