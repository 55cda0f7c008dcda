import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import type {ScreenProps} from '../../navigation/routes';
import {
  mdiAccountOutline,
  mdiAccountRemoveOutline,
  mdiCellphone,
  mdiEarth,
  mdiMapMarkerOutline,
  mdiScaleBalance,
  mdiServerOutline,
  mdiShieldCheckOutline,
  mdiTicketConfirmationOutline,
  mdiTrashCanOutline,
} from '../../theme/icons.generated';
import {LegalPage} from './components/LegalPage';
import {LegalSection} from './components/LegalSection';
import {OperatorContact} from './components/OperatorContact';

const SECTIONS = [
  {key: 'account', icon: mdiAccountOutline},
  {key: 'registrations', icon: mdiTicketConfirmationOutline},
  {key: 'publishing', icon: mdiEarth},
  {key: 'location', icon: mdiMapMarkerOutline},
  {key: 'device', icon: mdiCellphone},
  {key: 'security', icon: mdiShieldCheckOutline},
  {key: 'providers', icon: mdiServerOutline},
  {key: 'deletion', icon: mdiAccountRemoveOutline},
  {key: 'rights', icon: mdiScaleBalance},
] as const;

export function PrivacyScreen({navigation}: ScreenProps<'Privacy'>) {
  const {t} = useTranslation(['legal', 'navigation']);

  return (
    <LegalPage
      title={t('navigation:screen.Privacy')}
      headline={t('privacy.headline')}
      introduction={t('privacy.introduction')}
    >
      {SECTIONS.map(({key, icon}) => (
        <LegalSection
          key={key}
          icon={icon}
          title={t(`privacy.${key}.title`)}
          body={t(`privacy.${key}.body`)}
        />
      ))}
      <OperatorContact />
      <ListGroup>
        <ListRow
          role="link"
          icon={mdiTrashCanOutline}
          title={t('deleteAccount')}
          isDanger
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </LegalPage>
  );
}
