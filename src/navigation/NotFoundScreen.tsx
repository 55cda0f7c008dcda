import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/Screen';
import type {ScreenProps} from './routes';

export function NotFoundScreen({navigation}: ScreenProps<'NotFound'>) {
  const {t} = useTranslation('navigation');

  return (
    <Screen>
      <EmptyState
        title={t('screen.NotFound')}
        description={t('notFoundDescription')}
        action={{
          label: t('openDiscover'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Discover'}),
        }}
      />
    </Screen>
  );
}
