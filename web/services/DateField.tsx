import {useImperativeHandle, useRef, useState, type CSSProperties} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormField} from '../../src/components/FormField';
import {IconButton} from '../../src/components/IconButton';
import {INPUT_PADDING, useInputFrameStyles} from '../../src/components/useInputFrameStyles';
import type {DateFieldMode, DateFieldProps} from '../../src/services/types';
import {mdiClose} from '../../src/theme/icons.generated';
import {fontFamilies} from '../../src/theme/typography';
import {useAppTheme} from '../../src/theme/useAppTheme';

// Without a maximum, Chromium accepts six digits for the year.
const MAXIMUM_DATE = '9999-12-31';

function getInputAttributes(mode: DateFieldMode, minimumDate?: string) {
  switch (mode) {
    case 'time':
      return {type: 'time'};
    case 'date':
      return {type: 'date', min: minimumDate, max: MAXIMUM_DATE};
    case 'datetime':
      return {
        type: 'datetime-local',
        min: minimumDate && `${minimumDate}T00:00`,
        max: `${MAXIMUM_DATE}T23:59`,
      };
  }
}

export function DateField({
  mode,
  value,
  onChange,
  minimumDate,
  isClearable,
  ref,
  ...fieldProps
}: DateFieldProps) {
  const {label, error} = fieldProps;
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<HTMLInputElement>(null);
  useImperativeHandle(ref, () => ({focus: () => inputRef.current?.focus()}), []);
  const isInvalid = Boolean(error);

  return (
    <FormField {...fieldProps}>
      <View
        style={[
          frameStyles.frame,
          isFocused && frameStyles.focused,
          isInvalid && frameStyles.invalid,
        ]}
      >
        <input
          {...getInputAttributes(mode, minimumDate)}
          ref={inputRef}
          aria-label={label}
          aria-invalid={isInvalid}
          value={value}
          onChange={event => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{...inputStyle, color: value ? colors.text : colors.textSecondary}}
        />
        {isClearable && value !== '' && (
          <IconButton
            variant="plain"
            tone="secondary"
            icon={mdiClose}
            label={t('dateField.clear', {label})}
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )}
      </View>
    </FormField>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  fontFamily: fontFamilies.medium,
  fontSize: 16,
};

const styles = StyleSheet.create({
  clearButton: {marginRight: -INPUT_PADDING},
});
