import type {Ref} from 'react';
import {StyleSheet, type ViewInstance} from 'react-native';
import {mdiCheckboxBlankOutline, mdiCheckboxMarked} from '../theme/icons.generated';
import {sizes} from '../theme/tokens';
import {FormField} from './FormField';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
  ref?: Ref<ViewInstance>;
}

export function CheckboxRow({label, value, onChange, error, ref}: Props) {
  const uncheckedTone = error ? 'danger' : 'secondary';

  return (
    <FormField error={error}>
      <Touchable
        ref={ref}
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          path={value ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
          size={24}
          tone={value ? 'accent' : uncheckedTone}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizes.touchTarget},
  label: {flex: 1},
});
