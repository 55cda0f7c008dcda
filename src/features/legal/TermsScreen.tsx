import {useTranslation} from 'react-i18next';
import {
  mdiAccountOutline,
  mdiCancel,
  mdiEarth,
  mdiFlagOutline,
  mdiInformationOutline,
  mdiTicketConfirmationOutline,
  mdiUpdate,
} from '../../theme/icons.generated';
import {LegalPage} from './components/LegalPage';
import {LegalSection} from './components/LegalSection';
import {OperatorContact} from './components/OperatorContact';

const SECTIONS = [
  {key: 'service', icon: mdiInformationOutline},
  {key: 'account', icon: mdiAccountOutline},
  {key: 'registering', icon: mdiTicketConfirmationOutline},
  {key: 'publishing', icon: mdiEarth},
  {key: 'prohibited', icon: mdiCancel},
  {key: 'moderation', icon: mdiFlagOutline},
  {key: 'availability', icon: mdiUpdate},
] as const;

export function TermsScreen() {
  const {t} = useTranslation(['legal', 'navigation']);

  return (
    <LegalPage
      title={t('navigation:screen.Terms')}
      headline={t('terms.headline')}
      introduction={t('terms.introduction')}
    >
      {SECTIONS.map(({key, icon}) => (
        <LegalSection
          key={key}
          icon={icon}
          title={t(`terms.${key}.title`)}
          body={t(`terms.${key}.body`)}
        />
      ))}
      <OperatorContact />
    </LegalPage>
  );
}
