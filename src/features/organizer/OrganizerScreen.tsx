import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ManagedEventsPeriod} from '../../api/schema';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {ScreenProps} from '../../navigation/routes';
import {mdiChartBar, mdiPlus} from '../../theme/icons.generated';
import {useIsDesktop} from '../../theme/useIsDesktop';
import {useListManagedEventsInfiniteQuery, useListManagedProfilesQuery} from './api';
import {EventsToolbar, parsePeriod} from './components/EventsToolbar';
import {ManagedEventList} from './components/ManagedEventList';
import {ProfileSection} from './components/ProfileSection';
import {ProfilesFallback} from './components/ProfilesFallback';
import {OrganizerGate} from './OrganizerGate';

export function OrganizerScreen({route, navigation}: ScreenProps<'Organizer'>) {
  return (
    <OrganizerGate>
      <OrganizerArea
        period={parsePeriod(route.params?.period)}
        onChangePeriod={period => navigation.setParams({period})}
      />
    </OrganizerGate>
  );
}

interface Props {
  period: ManagedEventsPeriod;
  onChangePeriod: (period: ManagedEventsPeriod) => void;
}

/** On desktop it shows only the events: the sidebar has the profiles, statistics and New event. */
function OrganizerArea({period, onChangePeriod}: Props) {
  const {t} = useTranslation('navigation');
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const profilesQuery = useListManagedProfilesQuery(undefined, {refetchOnMountOrArgChange: true});
  const eventsQuery = useListManagedEventsInfiniteQuery(period, {refetchOnMountOrArgChange: true});
  const profiles = profilesQuery.data ?? [];
  const hasProfiles = profiles.length > 0;

  const statisticsButton = hasProfiles && (
    <IconButton
      icon={mdiChartBar}
      label={t('screen.Statistics')}
      onPress={() => navigation.navigate('Statistics')}
    />
  );
  const listHeader = (
    <>
      {!isDesktop && <ProfileSection profiles={profiles} />}
      <EventsToolbar period={period} onChangePeriod={onChangePeriod} />
    </>
  );

  return (
    <Screen>
      {isDesktop ? (
        <ScreenHeader title={t('events')} />
      ) : (
        <ScreenHeader
          title={t('screen.Organizer')}
          onBack={navigation.goBack}
          actions={statisticsButton}
        />
      )}
      {hasProfiles ? (
        <ManagedEventList query={eventsQuery} period={period} header={listHeader} />
      ) : (
        <ProfilesFallback query={profilesQuery} />
      )}
      {hasProfiles && !isDesktop && (
        <ActionBar>
          <Button
            label={t('screen.NewEvent')}
            icon={mdiPlus}
            onPress={() => navigation.navigate('NewEvent')}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
