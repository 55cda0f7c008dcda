import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {
  mdiFileDocumentOutline,
  mdiHeartOutline,
  mdiShieldCheckOutline,
} from '../../../theme/icons.generated';
import {SettingsSection} from './SettingsSection';

const PAGES = [
  {routeName: 'Privacy', icon: mdiShieldCheckOutline},
  {routeName: 'Terms', icon: mdiFileDocumentOutline},
  {routeName: 'Credits', icon: mdiHeartOutline},
] as const;

export function AboutSection() {
  const {t} = useTranslation(['account', 'navigation']);
  const navigation = useNavigation();

  return (
    <SettingsSection title={t('section.about')}>
      <ListGroup>
        {PAGES.map(({routeName, icon}) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={t(`navigation:screen.${routeName}`)}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListGroup>
    </SettingsSection>
  );
}
