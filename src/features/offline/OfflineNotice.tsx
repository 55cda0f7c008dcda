import {NavigationRouteContext} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {OfflineBar} from '../../components/OfflineBar';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useFormatters} from '../../i18n/formatters';
import {useAppSelector} from '../../state/hooks';
import type {RootState} from '../../state/rootReducer';
import {getLocalDate, getToday, getWallClockAt} from '../../utils/wallClock';
import {getScreenQueryKey} from './getScreenQueryKey';
import {selectQueries, selectSavedAt} from './offlineSlice';

function selectIsServerUnreachable(state: RootState, queryCacheKey: string): boolean {
  const error = selectQueries(state)[queryCacheKey]?.error;
  return hasErrorCode(error, 'network', 'timeout', 'service_unavailable');
}

/**
 * The Offline bar, with the time of the data on the screen. It also covers a device that reports a
 * connection which does not work, so that old data never passes for current.
 */
export function OfflineNotice() {
  const {t} = useTranslation('offline');
  const {formatDate, formatTime} = useFormatters();
  const isOnline = useIsOnline();
  const queryCacheKey = getScreenQueryKey(useContext(NavigationRouteContext));
  const savedAt = useAppSelector(state => selectSavedAt(state, queryCacheKey));
  const isUnreachable = useAppSelector(state => selectIsServerUnreachable(state, queryCacheKey));

  if (savedAt === undefined) {
    return isOnline ? null : <OfflineBar />;
  }
  if (isOnline && !isUnreachable) {
    return null;
  }
  const wallClock = getWallClockAt(savedAt);
  const values = {date: formatDate(wallClock, 'short'), time: formatTime(wallClock)};
  const isToday = getLocalDate(wallClock) === getToday();
  return <OfflineBar detail={t(isToday ? 'savedToday' : 'savedEarlier', values)} />;
}
