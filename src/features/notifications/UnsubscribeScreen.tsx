import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {IconTile} from '../../components/IconTile';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {StateMessage} from '../../components/StateMessage';
import {useEnsureOnline} from '../../hooks/useEnsureOnline';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ScreenProps} from '../../navigation/routes';
import {
  mdiEmailCheckOutline,
  mdiEmailOffOutline,
  mdiLinkVariantOff,
} from '../../theme/icons.generated';
import {useUnsubscribeFromEmailMutation} from './api';

const STATE_APPEARANCES = {
  confirm: {icon: mdiEmailOffOutline, tone: 'accent'},
  done: {icon: mdiEmailCheckOutline, tone: 'success'},
  invalidLink: {icon: mdiLinkVariantOff, tone: 'warning'},
} as const;

/** The link alone changes nothing, because mail scanners open the links in a message. */
export function UnsubscribeScreen({navigation, route}: ScreenProps<'Unsubscribe'>) {
  const token = route.params?.token ?? '';
  const {t} = useTranslation('notifications');
  const isOnline = useIsOnline();
  const ensureOnline = useEnsureOnline();
  const showErrorToast = useErrorToast();
  const [unsubscribeFromEmail, request] = useUnsubscribeFromEmailMutation();

  async function confirmUnsubscription() {
    if (!ensureOnline()) {
      return;
    }
    const {error} = await unsubscribeFromEmail(token);
    if (error && !hasErrorCode(error, 'invalid_link')) {
      showErrorToast(error);
    }
  }

  function getState() {
    if (!token || hasErrorCode(request.error, 'invalid_link')) {
      return 'invalidLink';
    }
    return request.isSuccess ? 'done' : 'confirm';
  }

  const state = getState();
  const confirmAction = {
    label: t('unsubscribe.action'),
    isLoading: request.isLoading,
    isDimmed: !isOnline,
    onPress: confirmUnsubscription,
  };
  const settingsAction = {
    label: t('unsubscribe.openProfile'),
    onPress: () => navigation.popTo('Tabs', {screen: 'Profile'}),
  };

  return (
    <Screen width="narrow">
      <ScreenHeader title={t('unsubscribe.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <StateMessage
          role={state === 'confirm' ? undefined : 'alert'}
          illustration={<IconTile {...STATE_APPEARANCES[state]} size={72} />}
          title={t(`unsubscribe.${state}.title`)}
          description={t(`unsubscribe.${state}.description`)}
          action={state === 'confirm' ? confirmAction : settingsAction}
        />
      </ScreenScrollView>
    </Screen>
  );
}
