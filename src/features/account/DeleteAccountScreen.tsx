import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {Text} from '../../components/Text';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useRequestSignIn} from '../../hooks/useRequestSignIn';
import type {ScreenProps} from '../../navigation/routes';
import {DeleteAccountForm} from './components/DeleteAccountForm';
import {DeletionSummary} from './components/DeletionSummary';

/** Also the public deletion link that the app stores require, so it explains itself to a guest. */
export function DeleteAccountScreen({navigation}: ScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation(['account', 'common', 'navigation']);
  const user = useCurrentUser();
  const requestSignIn = useRequestSignIn();
  const [isDeleted, setIsDeleted] = useState(false);

  function renderContent() {
    if (user) {
      return <DeleteAccountForm email={user.email} onDeleted={() => setIsDeleted(true)} />;
    }
    if (isDeleted) {
      return (
        <ScreenScrollView>
          <EmptyState
            title={t('deletion.done.title')}
            description={t('deletion.done.description')}
            action={{
              label: t('navigation:openDiscover'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Discover'}),
            }}
          />
        </ScreenScrollView>
      );
    }
    return (
      <>
        <ScreenScrollView>
          <Text tone="secondary">{t('deletion.signedOut')}</Text>
          <DeletionSummary />
        </ScreenScrollView>
        <ActionBar>
          <Button label={t('common:signIn')} onPress={requestSignIn} />
        </ActionBar>
      </>
    );
  }

  return (
    <Screen width="narrow">
      <ScreenHeader title={t('navigation:screen.DeleteAccount')} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}
