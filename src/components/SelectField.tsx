import {useContext, useImperativeHandle, useRef, type Ref} from 'react';
import {Platform, StyleSheet, type ViewInstance} from 'react-native';
import {mdiChevronDown} from '../theme/icons.generated';
import {spacing} from '../theme/tokens';
import {FormField, type FormFieldProps} from './FormField';
import {Icon} from './Icon';
import {ScrollToFieldContext} from './scrollToFieldContext';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useInputFrameStyles} from './useInputFrameStyles';

interface Props extends Pick<FormFieldProps, 'hint' | 'error' | 'style'> {
  label: string;
  /** The selection as display text. */
  value?: string | null;
  placeholder?: string;
  icon?: string;
  hasChevron?: boolean;
  onPress: () => void;
  ref?: Ref<{focus: () => void}>;
}

/** A button that looks like an input and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  hasChevron = false,
  onPress,
  ref,
  ...fieldProps
}: Props) {
  const frameStyles = useInputFrameStyles();
  const {label, error} = fieldProps;
  const text = value || placeholder;
  const buttonRef = useRef<ViewInstance>(null);
  const scrollToField = useContext(ScrollToFieldContext);

  useImperativeHandle(ref, () => ({
    focus() {
      buttonRef.current?.focus();
      // A phone scrolls to a focused text input, but not to a focused button.
      if (Platform.OS !== 'web' && buttonRef.current) {
        scrollToField?.(buttonRef.current);
      }
    },
  }));

  return (
    <FormField {...fieldProps}>
      <Touchable
        ref={buttonRef}
        aria-label={text ? `${label}: ${text}` : label}
        onPress={() => onPress()}
        style={[frameStyles.frame, Boolean(error) && frameStyles.invalid]}
      >
        {icon ? <Icon path={icon} size={20} tone="secondary" /> : null}
        <Text tone={value ? 'default' : 'secondary'} style={styles.text}>
          {text}
        </Text>
        {hasChevron && <Icon path={mdiChevronDown} size={20} tone="secondary" />}
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, paddingVertical: spacing.md},
});
