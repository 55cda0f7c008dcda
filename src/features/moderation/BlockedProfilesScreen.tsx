import {useTranslation} from 'react-i18next';
import type {ProfileCard} from '../../api/schema';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SignedInOnly} from '../../components/SignedInOnly';
import {SignInPrompt} from '../../components/SignInPrompt';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ScreenProps} from '../../navigation/routes';
import {ProfileList} from '../profiles/components/ProfileList';
import {useListBlockedProfilesInfiniteQuery} from './api';
import {useBlock} from './useBlock';

export function BlockedProfilesScreen({navigation}: ScreenProps<'BlockedProfiles'>) {
  const {t} = useTranslation(['moderation', 'navigation']);

  return (
    <Screen>
      <ScreenHeader title={t('navigation:screen.BlockedProfiles')} onBack={navigation.goBack} />
      <SignedInOnly
        fallback={
          <ScreenScrollView>
            <SignInPrompt title={t('blocked.signIn')} />
          </ScreenScrollView>
        }
      >
        <BlockedProfileList />
      </SignedInOnly>
    </Screen>
  );
}

function BlockedProfileList() {
  const {t} = useTranslation('moderation');
  const query = useListBlockedProfilesInfiniteQuery();

  return (
    <ProfileList
      query={query}
      emptyState={
        <EmptyState title={t('blocked.emptyTitle')} description={t('blocked.emptyDescription')} />
      }
      renderTrailing={profile => <UnblockButton profile={profile} />}
    />
  );
}

function UnblockButton({profile}: {profile: ProfileCard}) {
  const {t} = useTranslation('moderation');
  const isOnline = useIsOnline();
  const {unblockProfile, isUnblocking} = useBlock(profile);

  return (
    <Button
      variant="link"
      label={t('unblock.action')}
      aria-label={t('unblock.label', {name: profile.name})}
      isDimmed={!isOnline}
      isLoading={isUnblocking}
      onPress={unblockProfile}
    />
  );
}
