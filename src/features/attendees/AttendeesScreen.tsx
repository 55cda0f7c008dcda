import {useTranslation} from 'react-i18next';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {CsvButton} from '../../components/CsvButton';
import {QueryErrorState} from '../../components/QueryErrorState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SignInPrompt} from '../../components/SignInPrompt';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useEnsureOnline} from '../../hooks/useEnsureOnline';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ScreenProps} from '../../navigation/routes';
import {mdiBullhornOutline} from '../../theme/icons.generated';
import {useIsDesktop} from '../../theme/useIsDesktop';
import {getEventPath} from '../events/api';
import {AttendeeList} from './components/AttendeeList';
import {AttendeesSkeleton} from './components/AttendeesSkeleton';
import {useAttendees} from './useAttendees';

export function AttendeesScreen({navigation, route}: ScreenProps<'Attendees'>) {
  const {t} = useTranslation('attendees');
  const {eventId} = route.params;
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const ensureOnline = useEnsureOnline();
  const isDesktop = useIsDesktop();
  const query = useAttendees(eventId, {skip: !user});
  const {data, error} = query;

  function renderPlaceholder() {
    if (!user) {
      return <SignInPrompt title={t('signedOut.title')} description={t('signedOut.description')} />;
    }
    if (error) {
      return (
        <QueryErrorState error={error} onRetry={query.refetch} isRetrying={query.isFetching} />
      );
    }
    return <AttendeesSkeleton />;
  }

  const notifyButton = data && data.event.status !== 'draft' && (
    <Button
      label={t('notify.title')}
      icon={mdiBullhornOutline}
      isCompact={isDesktop}
      isDimmed={!isOnline}
      onPress={() => ensureOnline() && navigation.navigate('NotifyAttendees', {eventId})}
    />
  );
  const actions = (
    <>
      {data && data.registrations.length > 0 && (
        <CsvButton path={`${getEventPath(eventId)}/registrations.csv`} />
      )}
      {isDesktop && notifyButton}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} actions={actions} />
      {data ? (
        <AttendeeList key={eventId} {...data} query={query} />
      ) : (
        <ScreenScrollView>{renderPlaceholder()}</ScreenScrollView>
      )}
      {!isDesktop && notifyButton && <ActionBar>{notifyButton}</ActionBar>}
    </Screen>
  );
}
