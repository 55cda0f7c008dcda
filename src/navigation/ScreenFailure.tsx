import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../components/ErrorState';
import {Screen} from '../components/Screen';

export function ScreenFailure({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation(['navigation', 'common']);
  const navigation = useNavigation();
  const backAction = {label: t('common:back'), onPress: navigation.goBack};

  return (
    <Screen>
      <ErrorState
        message={t('screenFailed')}
        onRetry={onRetry}
        secondaryAction={navigation.canGoBack() ? backAction : undefined}
      />
    </Screen>
  );
}
