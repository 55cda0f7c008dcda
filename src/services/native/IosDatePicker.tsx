import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {locales} from '../../i18n/locales';
import {useLanguage} from '../../i18n/useLanguage';
import {useAppTheme} from '../../theme/useAppTheme';
import {
  PICKER_TIME_ZONE,
  toFieldValue,
  toPickerDate,
  toPickerMinimum,
  type PickerProps,
} from './pickerDate';

/** Calls `onChange` only when the user presses Done. */
export function IosDatePicker(props: PickerProps) {
  const {mode, onChange} = props;
  const {t} = useTranslation();
  const {colors, dark} = useAppTheme();
  const {languageTag} = locales[useLanguage()];
  const [date, setDate] = useState(() => toPickerDate(props));

  return (
    <>
      <DateTimePicker
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={date}
        minimumDate={toPickerMinimum(props)}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        timeZoneName={PICKER_TIME_ZONE}
        locale={languageTag}
        accentColor={colors.accent}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.picker}
      />
      <Button label={t('done')} onPress={() => onChange(toFieldValue(date, mode))} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
