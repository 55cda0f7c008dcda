import type {Ref} from 'react';
import {StyleSheet, type ViewInstance} from 'react-native';
import {mdiChevronDown} from '../theme/icons.generated';
import {spacing} from '../theme/tokens';
import {FormField, type FormFieldProps} from './FormField';
import {Icon} from './Icon';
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
  ref?: Ref<ViewInstance>;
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

  return (
    <FormField {...fieldProps}>
      <Touchable
        ref={ref}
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
