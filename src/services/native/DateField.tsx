import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ModalSheet} from '../../components/ModalSheet';
import {SelectField} from '../../components/SelectField';
import type {DateFieldProps} from '../types';
import {useDateFieldDisplay} from '../useDateFieldDisplay';
import {IosDatePicker} from './IosDatePicker';
import {openAndroidDatePicker} from './openAndroidDatePicker';

export function DateField({label, hint, error, isClearable, ref, ...pickerProps}: DateFieldProps) {
  const {mode, value, onChange} = pickerProps;
  const {t} = useTranslation();
  const {text, placeholder, icon} = useDateFieldDisplay(mode, value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      void openAndroidDatePicker(DateTimePickerAndroid.open, pickerProps);
    } else {
      setIsSheetOpen(true);
    }
  }

  function submitSheet(selectedValue: string) {
    setIsSheetOpen(false);
    onChange(selectedValue);
  }

  return (
    <View>
      <SelectField
        ref={ref}
        label={label}
        hint={hint}
        error={error}
        value={text}
        placeholder={placeholder}
        icon={icon}
        onPress={openPicker}
      />
      {isClearable && value !== '' && (
        <Button
          variant="link"
          label={t('clear')}
          aria-label={t('dateField.clear', {label})}
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
      <ModalSheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <IosDatePicker {...pickerProps} onChange={submitSheet} />
      </ModalSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: {alignSelf: 'flex-end'},
});
