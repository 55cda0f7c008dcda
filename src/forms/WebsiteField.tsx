import {useTranslation} from 'react-i18next';
import {FormTextField} from './FormTextField';

/** Edits `websiteUrl` of the enclosing FormProvider. */
export function WebsiteField() {
  const {t} = useTranslation('components');
  return (
    <FormTextField
      name="websiteUrl"
      label={t('websiteField.label')}
      placeholder={t('websiteField.placeholder')}
      inputMode="url"
      autoComplete="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
