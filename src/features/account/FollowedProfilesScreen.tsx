import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SignedInOnly} from '../../components/SignedInOnly';
import {SignInPrompt} from '../../components/SignInPrompt';
import type {ScreenProps} from '../../navigation/routes';
import {ProfileList} from '../profiles/components/ProfileList';
import {useListFollowedProfilesInfiniteQuery} from './api';

function FollowedProfileList({onSearch}: {onSearch: (segment: 'schools' | 'teachers') => void}) {
  const {t} = useTranslation('account');
  const query = useListFollowedProfilesInfiniteQuery(undefined, {refetchOnMountOrArgChange: true});

  const emptyState = (
    <EmptyState
      title={t('followed.empty')}
      description={t('followed.description')}
      action={{label: t('followed.findSchools'), onPress: () => onSearch('schools')}}
      secondaryAction={{label: t('followed.findTeachers'), onPress: () => onSearch('teachers')}}
    />
  );

  return <ProfileList query={query} emptyState={emptyState} />;
}

export function FollowedProfilesScreen({navigation}: ScreenProps<'FollowedProfiles'>) {
  const {t} = useTranslation(['account', 'navigation']);

  const signInPrompt = (
    <ScreenScrollView>
      <SignInPrompt title={t('followed.signedOut')} />
    </ScreenScrollView>
  );

  return (
    <Screen>
      <ScreenHeader title={t('navigation:screen.FollowedProfiles')} onBack={navigation.goBack} />
      <SignedInOnly fallback={signInPrompt}>
        <FollowedProfileList
          onSearch={segment => navigation.popTo('Tabs', {screen: 'Search', params: {segment}})}
        />
      </SignedInOnly>
    </Screen>
  );
}
