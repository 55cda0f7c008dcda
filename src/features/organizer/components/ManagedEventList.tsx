import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {flattenPagesBy} from '../../../api/pagination';
import type {ManagedEvent, ManagedEventsPeriod} from '../../../api/schema';
import {EmptyState} from '../../../components/EmptyState';
import {CardListSkeleton} from '../../../components/lists/CardListSkeleton';
import {PagedList, type PagedListProps} from '../../../components/lists/PagedList';
import {useItemMenu} from '../../../hooks/useItemMenu';
import {useAppDispatch} from '../../../state/hooks';
import {useIsDesktop} from '../../../theme/useIsDesktop';
import {organizerApi} from '../api';
import {ManagedEventCard} from './ManagedEventCard';
import {ManagedEventMenu} from './ManagedEventMenu';

// A series keeps its key, and so stays expanded, when another occurrence comes to represent it.
const getItemKey = ({event}: ManagedEvent) => event.seriesId ?? event.id;

interface Props extends Pick<PagedListProps<ManagedEvent, unknown>, 'query' | 'header'> {
  period: ManagedEventsPeriod;
}

export function ManagedEventList({query, header, period}: Props) {
  const dispatch = useAppDispatch();
  const {openMenu, menuProps} = useItemMenu<ManagedEvent>();
  const rows = useMemo(() => {
    const items = flattenPagesBy(query.currentData, getItemKey);
    return items.map(item => ({key: `${period}:${getItemKey(item)}`, item}));
  }, [period, query.currentData]);

  function refreshProfilesAndSeries() {
    dispatch(organizerApi.util.invalidateTags(['ManagedProfiles', 'ManagedEvents']));
  }

  return (
    <>
      <PagedList
        query={query}
        rows={rows}
        renderRow={({item}) => (
          <ManagedEventCard item={item} period={period} onOpenMenu={openMenu} />
        )}
        header={header}
        emptyState={<EmptyPeriod period={period} />}
        skeleton={<CardListSkeleton />}
        onRefresh={refreshProfilesAndSeries}
      />
      {menuProps && <ManagedEventMenu {...menuProps} period={period} />}
    </>
  );
}

function EmptyPeriod({period}: {period: ManagedEventsPeriod}) {
  const {t} = useTranslation('organizer');
  const navigation = useNavigation();
  // On a phone the action bar is already under the message.
  const hasAction = useIsDesktop() && period !== 'past';

  return (
    <EmptyState
      title={t(`empty.${period}.title`)}
      description={t(`empty.${period}.description`)}
      action={
        hasAction
          ? {label: t('empty.action'), onPress: () => navigation.navigate('NewEvent')}
          : undefined
      }
    />
  );
}
