import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {ChipRow} from '../../components/ChipRow';
import {CsvButton} from '../../components/CsvButton';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenContent} from '../../components/ScreenContent';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SignInPrompt} from '../../components/SignInPrompt';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routes';
import {mdiPlus} from '../../theme/icons.generated';
import {spacing} from '../../theme/tokens';
import {useIsDesktop} from '../../theme/useIsDesktop';
import {useGetStatisticsInfiniteQuery} from './api';
import {PeriodChips} from './components/PeriodChips';
import {ProfileChip} from './components/ProfileChip';
import {StatisticsList} from './components/StatisticsList';
import {resolvePeriod, type Period} from './period';

const MIN_WIDTH_FOR_HEADER_FILTERS = 1240;

export function StatisticsScreen({navigation, route}: ScreenProps<'Statistics'>) {
  const {t} = useTranslation('statistics');
  const user = useCurrentUser();
  const onBack = useIsDesktop() ? undefined : navigation.goBack;
  const hasHeaderFilters = useWindowDimensions().width >= MIN_WIDTH_FOR_HEADER_FILTERS;
  const [period, setPeriod] = useState<Period>('allTime');
  const profileId = route.params?.profileId;
  const range = resolvePeriod(period);
  const filter = {...range, profileId};
  const query = useGetStatisticsInfiniteQuery(filter, {
    skip: !user,
    refetchOnMountOrArgChange: true,
  });
  const isEmpty = query.currentData?.pages[0]?.items.length === 0;
  const setProfileId = (id?: string) => navigation.setParams({profileId: id});

  if (!user) {
    return (
      <Screen>
        <ScreenHeader title={t('title')} onBack={onBack} />
        <ScreenScrollView>
          <SignInPrompt title={t('signedOut.title')} description={t('signedOut.description')} />
        </ScreenScrollView>
      </Screen>
    );
  }

  const filters = (
    <ChipRow isScrollable style={hasHeaderFilters ? styles.headerFilters : styles.filters}>
      <ProfileChip profileId={profileId} onChange={setProfileId} />
      <PeriodChips period={period} onChange={setPeriod} />
    </ChipRow>
  );
  const actions = (
    <>
      {hasHeaderFilters && filters}
      {!isEmpty && <CsvButton path="/statistics.csv" params={filter} />}
    </>
  );
  const emptyState = (
    <EmptyState
      title={t('empty.title')}
      description={t('empty.description')}
      action={{
        label: t('empty.action'),
        icon: mdiPlus,
        onPress: () => navigation.navigate('NewEvent', {hostId: profileId}),
      }}
      secondaryAction={profileId ? {label: t('empty.showAll'), onPress: setProfileId} : undefined}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={onBack} actions={actions} />
      {!hasHeaderFilters && <ScreenContent>{filters}</ScreenContent>}
      <StatisticsList query={query} range={range} emptyState={emptyState} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {marginBottom: spacing.sm},
  headerFilters: {justifyContent: 'flex-end', maxWidth: 660},
});
