import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SettingsSection} from './SettingsSection';

const ROUTE_NAMES = ['Privacy', 'Terms', 'Credits'] as const;

export function AboutSection() {
  const {t} = useTranslation(['account', 'navigation']);
  const navigation = useNavigation();

  return (
    <SettingsSection title={t('section.about')}>
      <ListGroup>
        {ROUTE_NAMES.map(routeName => (
          <ListRow
            key={routeName}
            title={t(`navigation:screen.${routeName}`)}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListGroup>
    </SettingsSection>
  );
}
