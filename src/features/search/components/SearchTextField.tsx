import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_SEARCH_LENGTH} from '../../../api/limits';
import {SearchField} from '../../../components/SearchField';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';

interface Props {
  placeholder: string;
  value: string;
  /** Called with the trimmed text when typing pauses. */
  onChange: (text: string) => void;
}

export function SearchTextField({placeholder, value, onChange}: Props) {
  const {t} = useTranslation('search');
  const [typedText, setTypedText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  const debouncedText = useDebouncedValue(typedText.trim());

  if (value !== previousValue) {
    setPreviousValue(value);
    // A value that this field did not report came from a link or a button.
    if (value !== debouncedText) {
      setTypedText(value);
    }
  }

  const reportText = useEffectEvent((text: string) => {
    if (text !== value) {
      onChange(text);
    }
  });
  useEffect(() => reportText(debouncedText), [debouncedText]);

  return (
    <SearchField
      label={t('title')}
      placeholder={placeholder}
      maxLength={MAX_SEARCH_LENGTH}
      value={typedText}
      onChangeText={setTypedText}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
});
