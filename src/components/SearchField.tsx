import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {mdiCloseCircle, mdiMagnify} from '../theme/icons.generated';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';
import {INPUT_PADDING} from './useInputFrameStyles';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is also the default placeholder. */
export function SearchField(props: Props) {
  const {t} = useTranslation('common');
  const {label, value, onChangeText} = props;

  return (
    <TextField
      role="searchbox"
      isLabelHidden
      icon={mdiMagnify}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={mdiCloseCircle}
            label={t('clear')}
            variant="plain"
            tone="secondary"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {marginRight: -INPUT_PADDING},
});
