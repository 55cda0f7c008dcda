import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {FormTextField} from '../../../forms/FormTextField';

interface Props extends Pick<
  TextInputProps,
  'autoComplete' | 'autoFocus' | 'submitBehavior' | 'onSubmitEditing'
> {
  control: Control<{email: string}>;
}

export function EmailField(props: Props) {
  const {t} = useTranslation('auth');

  return (
    <FormTextField
      {...props}
      name="email"
      label={t('email.label')}
      placeholder={t('email.placeholder')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
    />
  );
}
