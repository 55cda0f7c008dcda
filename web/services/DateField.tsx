import {useImperativeHandle, useRef, useState, type CSSProperties, type MouseEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormField} from '../../src/components/FormField';
import {Icon} from '../../src/components/Icon';
import {IconButton} from '../../src/components/IconButton';
import {Text} from '../../src/components/Text';
import {INPUT_PADDING, useInputFrameStyles} from '../../src/components/useInputFrameStyles';
import type {DateFieldMode, DateFieldProps} from '../../src/services/types';
import {useDateFieldDisplay} from '../../src/services/useDateFieldDisplay';
import {mdiClose} from '../../src/theme/icons.generated';
import {spacing} from '../../src/theme/tokens';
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

/**
 * A date input always uses the browser's locale, so it lies transparent over text in the app's
 * format. It is visible only to a keyboard user, who needs to see which segment is selected.
 */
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
  const {text, placeholder, icon} = useDateFieldDisplay(mode, value);
  const [focusState, setFocusState] = useState<'blurred' | 'focused' | 'typing'>('blurred');
  const inputRef = useRef<HTMLInputElement>(null);
  useImperativeHandle(ref, () => ({focus: () => inputRef.current?.focus()}), []);
  const isInvalid = Boolean(error);
  const isTyping = focusState === 'typing';

  // The browser would select whichever invisible segment is under the pointer.
  function focusFirstSegment(event: MouseEvent<HTMLInputElement>) {
    event.preventDefault();
    event.currentTarget.focus();
  }

  return (
    <FormField {...fieldProps}>
      <View
        style={[
          frameStyles.frame,
          focusState !== 'blurred' && frameStyles.focused,
          isInvalid && frameStyles.invalid,
        ]}
      >
        <View style={styles.control}>
          <View aria-hidden style={[styles.display, isTyping && styles.transparent]}>
            <Icon path={icon} size={20} tone="secondary" />
            <Text tone={text ? 'default' : 'secondary'} style={styles.text}>
              {text || placeholder}
            </Text>
          </View>
          <input
            {...getInputAttributes(mode, minimumDate)}
            ref={inputRef}
            aria-label={label}
            aria-invalid={isInvalid}
            value={value}
            onChange={event => onChange(event.target.value)}
            onFocus={() => setFocusState('focused')}
            onBlur={() => setFocusState('blurred')}
            onKeyDown={() => setFocusState('typing')}
            onKeyUp={event => event.key === 'Tab' && setFocusState('typing')}
            onMouseDown={isTyping ? undefined : focusFirstSegment}
            onClick={isTyping ? undefined : event => event.currentTarget.showPicker()}
            style={isTyping ? {...inputStyle, color: colors.text} : transparentInputStyle}
          />
        </View>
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
  position: 'absolute',
  width: '100%',
  height: '100%',
  appearance: 'none',
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  fontFamily: fontFamilies.medium,
  fontSize: 16,
};

const transparentInputStyle: CSSProperties = {...inputStyle, opacity: 0, cursor: 'pointer'};

const styles = StyleSheet.create({
  control: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
  display: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  transparent: {opacity: 0},
  text: {flex: 1, paddingVertical: spacing.md},
  clearButton: {marginRight: -INPUT_PADDING},
});
