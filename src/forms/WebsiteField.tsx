import {useTranslation} from 'react-i18next';
import {FormTextField} from './FormTextField';

/** Edits `websiteUrl` of the enclosing FormProvider. */
export function WebsiteField() {
  const {t} = useTranslation('profileEditor');
  return (
    <FormTextField
      name="websiteUrl"
      label={t('website.label')}
      placeholder={t('website.placeholder')}
      inputMode="url"
      autoComplete="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
