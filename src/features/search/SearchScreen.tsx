import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import type {TabScreenProps} from '../../navigation/routes';
import {FilterSheet} from './components/FilterSheet';
import {SearchControls} from './components/SearchControls';
import {EventResults, ProfileResults} from './components/SearchResults';
import {useAppliedFilters} from './useAppliedFilters';
import {useSearchState} from './useSearchState';
import {useTeacherCards} from './useTeacherCards';

export function SearchScreen(screenProps: TabScreenProps<'Search'>) {
  const {t} = useTranslation('search');
  const search = useSearchState(screenProps);
  const teachers = useTeacherCards(search.filters.teacherIds);
  const appliedFilters = useAppliedFilters(search, teachers);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {segment, queries} = search;

  const filterAction = {label: t('changeFilters'), onPress: () => setIsSheetOpen(true)};
  const clearAction = search.text
    ? {label: t('clearText'), onPress: () => search.setText('')}
    : undefined;
  const emptyState =
    appliedFilters.length > 0 ? (
      <EmptyState title={t('empty')} action={filterAction} secondaryAction={clearAction} />
    ) : (
      <EmptyState title={t('empty')} action={clearAction} />
    );

  return (
    <Screen>
      <ScreenTitle title={t('title')} />
      <SearchControls
        search={search}
        appliedFilters={appliedFilters}
        onOpenFilters={() => setIsSheetOpen(true)}
      />
      {segment === 'events' ? (
        <EventResults params={queries?.events} emptyState={emptyState} />
      ) : (
        <ProfileResults key={segment} params={queries?.[segment]} emptyState={emptyState} />
      )}
      <FilterSheet
        search={search}
        teachers={teachers}
        hasAppliedFilters={appliedFilters.length > 0}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
