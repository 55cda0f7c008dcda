import {useScrollToTop} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query/react';
import {useEffect, useRef, type ReactElement} from 'react';
import type {FlatList} from 'react-native';
import {useCardColumnCount} from '../../../components/lists/CardRow';
import {useSearchEventsInfiniteQuery, type EventQuery} from '../../events/api';
import {EventList} from '../../events/components/EventList';
import type {EventRow} from '../../events/eventRows';
import {useSearchProfilesInfiniteQuery, type ProfileSearch} from '../../profiles/api';
import {ProfileList, type ProfileRow} from '../../profiles/components/ProfileList';

interface Props<Params> {
  /** Undefined shows the list as loading. */
  params: Params | undefined;
  emptyState: ReactElement;
}

/** Returns the ref of a list that scrolls to its top when `params` change or its tab is pressed. */
function useResultListRef<Row>(params: object | undefined) {
  const listRef = useRef<FlatList<Row>>(null);
  const serializedParams = JSON.stringify(params);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [serializedParams]);

  return listRef;
}

export function EventResults({params, emptyState}: Props<EventQuery>) {
  const query = useSearchEventsInfiniteQuery(params ?? skipToken);
  const listRef = useResultListRef<EventRow>(params);
  // A search has few events a day, so separators would leave most of a grid empty.
  const hasDaySeparators = useCardColumnCount() === 1;

  return (
    <EventList
      hasDaySeparators={hasDaySeparators}
      ref={listRef}
      keepsPreviousResults
      query={query}
      emptyState={emptyState}
    />
  );
}

export function ProfileResults({params, emptyState}: Props<ProfileSearch>) {
  const query = useSearchProfilesInfiniteQuery(params ?? skipToken);
  const listRef = useResultListRef<ProfileRow>(params);

  return <ProfileList ref={listRef} keepsPreviousResults query={query} emptyState={emptyState} />;
}
