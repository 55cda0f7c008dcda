import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {languages} from '../../../i18n';
import {useLanguage} from '../../../i18n/useLanguage';
import {useAppDispatch} from '../../../state/hooks';
import {changeLanguage} from '../../../state/language';
import {SettingsSection} from './SettingsSection';

export function LanguageSection() {
  const {t} = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();

  return (
    <SettingsSection title={t('section.language')}>
      <SegmentedControl
        label={t('section.language')}
        options={languages.map(value => ({value, label: t(`common:language.${value}`)}))}
        value={currentLanguage}
        onChange={language => dispatch(changeLanguage(language))}
      />
    </SettingsSection>
  );
}
