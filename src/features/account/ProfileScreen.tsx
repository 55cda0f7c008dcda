import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {ScreenTitle} from '../../components/ScreenTitle';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {NotificationPermissionBanner} from '../notifications/NotificationPermissionBanner';
import {AboutSection} from './components/AboutSection';
import {AccountSection} from './components/AccountSection';
import {GuestCard} from './components/GuestCard';
import {LanguageSection} from './components/LanguageSection';
import {NotificationSection} from './components/NotificationSection';
import {ProfileShortcuts} from './components/ProfileShortcuts';
import {UserCard} from './components/UserCard';

export function ProfileScreen() {
  const {t} = useTranslation('navigation');
  const user = useCurrentUser();

  return (
    <Screen width="narrow">
      <ScreenTitle title={t('screen.Profile')} />
      {/* The key returns to the top after signing in or out. */}
      <ScreenScrollView key={user?.id}>
        {user ? <UserCard user={user} /> : <GuestCard />}
        <NotificationPermissionBanner />
        <ProfileShortcuts user={user} />
        {user && <NotificationSection user={user} />}
        <LanguageSection />
        {user && <AccountSection />}
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
