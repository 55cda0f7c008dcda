import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {hasErrorCode, isAccessError} from '../../api/apiError';
import {CoverScreen} from '../../components/CoverScreen';
import {QueryErrorState} from '../../components/QueryErrorState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import {useAppSelector} from '../../state/hooks';
import {useSearchEventsInfiniteQuery} from '../events/api';
import {selectCachedProfile} from '../follows/cachedCards';
import {useGetProfileQuery, type ProfileKey} from './api';
import {ProfileDetailLayout} from './components/ProfileDetailLayout';
import {ProfileDetailSkeleton} from './components/ProfileDetailSkeleton';

/** The page of a school or a teacher. It shows a cached card until the profile has loaded. */
export function ProfileDetail({kind, id}: ProfileKey) {
  const {t} = useTranslation('profiles');
  const navigation = useNavigation();
  const query = useGetProfileQuery({kind, id}, {refetchOnMountOrArgChange: true});
  const eventsQuery = useSearchEventsInfiniteQuery(
    kind === 'school' ? {schoolId: [id]} : {teacherId: [id]},
  );
  const refreshControl = useRefreshControl(query, eventsQuery.refetch);
  const {currentData: detail, error} = query;
  const profile = useAppSelector(state => detail ?? selectCachedProfile(state, id));

  useScreenTitle(profile?.name);

  function retryQueries() {
    void query.refetch();
    void eventsQuery.refetch();
  }

  function openSearch() {
    const segment = kind === 'school' ? 'schools' : 'teachers';
    navigation.navigate('Tabs', {screen: 'Search', params: {segment}}, {pop: true});
  }

  const errorState = error && (
    <QueryErrorState
      error={error}
      onRetry={retryQueries}
      isRetrying={query.isFetching}
      notFoundTitle={t(`notFound.${kind}`)}
      secondaryAction={
        hasErrorCode(error, 'not_found')
          ? {label: t(`browse.${kind}`), onPress: openSearch}
          : undefined
      }
    />
  );

  if (profile && !isAccessError(error)) {
    return (
      <ProfileDetailLayout
        key={id}
        profile={profile}
        detail={detail}
        eventsQuery={eventsQuery}
        errorState={detail ? undefined : errorState}
        refreshControl={refreshControl}
        onBack={navigation.goBack}
      />
    );
  }
  if (errorState) {
    return (
      <Screen>
        <ScreenHeader onBack={navigation.goBack} />
        <ScreenScrollView>{errorState}</ScreenScrollView>
      </Screen>
    );
  }
  return (
    <CoverScreen hasShortCover title="" width="wide" onBack={navigation.goBack}>
      <ProfileDetailSkeleton hasHeading />
    </CoverScreen>
  );
}
