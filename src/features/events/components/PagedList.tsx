import type {ReactElement, Ref} from 'react';
import {FlatList, Keyboard, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {QueryErrorState} from '../../../components/QueryErrorState';
import {useContentStyle} from '../../../components/useContentStyle';
import {spacing} from '../../../theme/tokens';
import {useRefreshControl} from '../useRefreshControl';
import {PageFooter, type PagedQuery} from './PageFooter';

type Pages<Item> = {pages: {items: Item[]}[]};

export interface PagedListProps<Item, Row> {
  /** The result of an infinite query hook. A skipped query shows as loading. */
  query: PagedQuery & {currentData?: Pages<Item>; data?: Pages<Item>};
  emptyState: ReactElement;
  header?: ReactElement;
  /** While `query` loads new arguments, dims the previous results instead of showing skeletons. */
  keepsPreviousResults?: boolean;
  /** Called on pull to refresh, to reload what the list shows besides the items of `query`. */
  onRefresh?: () => void;
  contentContainerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<FlatList<Row>>;
}

interface Props<Item, Row> extends PagedListProps<Item, Row> {
  /** Built from `getVisiblePages`. */
  rows: Row[];
  renderRow: (row: Row) => ReactElement | null;
  skeleton: ReactElement;
}

export function getVisiblePages<Item>({
  query,
  keepsPreviousResults,
}: Pick<PagedListProps<Item, unknown>, 'query' | 'keepsPreviousResults'>) {
  return keepsPreviousResults && query.isFetching ? query.data : query.currentData;
}

/** A virtualized list with paging, pull to refresh, and its loading, failed and empty states. */
export function PagedList<Item, Row extends {key: string}>(props: Props<Item, Row>) {
  const {query, rows, renderRow} = props;
  const {error, isFetching} = query;
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(query, props.onRefresh);
  const hasResults = getVisiblePages(props) !== undefined;
  const isStale = hasResults && !query.currentData;

  function loadNextPage() {
    if (query.hasNextPage && !isFetching && !error) {
      query.fetchNextPage();
    }
  }

  function renderEmptyList() {
    if (hasResults) {
      return props.emptyState;
    }
    if (error && !isFetching) {
      return <QueryErrorState error={error} onRetry={() => query.refetch()} />;
    }
    return props.skeleton;
  }

  return (
    <FlatList
      ref={props.ref}
      aria-busy={isStale}
      data={rows}
      renderItem={({item}) => renderRow(item)}
      ListHeaderComponent={props.header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={rows.length > 0 ? <PageFooter query={query} /> : undefined}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        contentStyle,
        styles.content,
        isStale && styles.stale,
        props.contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.md},
  stale: {opacity: 0.5},
});
