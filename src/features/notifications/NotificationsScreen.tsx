import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {ScreenTitle} from '../../components/ScreenTitle';
import {SignedInOnly} from '../../components/SignedInOnly';
import {SignInPrompt} from '../../components/SignInPrompt';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {useIsOnline} from '../../hooks/useIsOnline';
import {mdiCheckAll} from '../../theme/icons.generated';
import {useMarkAllNotificationsReadMutation} from './api';
import {Inbox} from './components/Inbox';
import {useUnreadCount} from './useUnreadCount';

export function NotificationsScreen() {
  const {t} = useTranslation(['notifications', 'navigation']);
  const isOnline = useIsOnline();
  const unreadCount = useUnreadCount();
  const runGuardedAction = useGuardedAction();
  const [markAllRead] = useMarkAllNotificationsReadMutation();

  const markAllButton = unreadCount > 0 && (
    <IconButton
      icon={mdiCheckAll}
      label={t('markAllRead')}
      isDimmed={!isOnline}
      onPress={() => runGuardedAction(() => markAllRead().unwrap())}
    />
  );
  const signInPrompt = (
    <ScreenScrollView>
      <SignInPrompt title={t('guest.title')} description={t('guest.description')} />
    </ScreenScrollView>
  );

  return (
    <Screen width="narrow">
      <ScreenTitle title={t('navigation:screen.Notifications')} actions={markAllButton} />
      <SignedInOnly fallback={signInPrompt}>
        <Inbox />
      </SignedInOnly>
    </Screen>
  );
}
