import type {ReactElement, Ref} from 'react';
import {FlatList, Keyboard, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme/tokens';
import {useContentStyle} from '../useContentStyle';
import {ListPlaceholder} from './ListPlaceholder';
import {loadNextPage, type PagedQuery} from './pagedQuery';
import {PageFooter} from './PageFooter';

type Pages<Item> = {pages: {items: Item[]}[]};

export interface PagedListProps<Item, Row> {
  /** The result of an infinite query hook. A skipped query shows as loading. */
  query: PagedQuery & {currentData?: Pages<Item>; data?: Pages<Item>};
  emptyState: ReactElement;
  header?: ReactElement;
  /** While `query` loads new arguments, dims the previous results instead of showing skeletons. */
  keepsPreviousResults?: boolean;
  /** Called on each refresh, to reload what the list shows besides the items of `query`. */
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
  const {query, rows, renderRow, emptyState, skeleton} = props;
  const contentStyle = useContentStyle();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const refreshControl = useRefreshControl(query, props.onRefresh);
  const hasResponse = getVisiblePages(props) !== undefined;
  const isStale = hasResponse && !query.currentData;

  useRefetchOnReturn(query, props.onRefresh);

  return (
    <FlatList
      ref={props.ref}
      aria-busy={isStale}
      data={rows}
      renderItem={({item}) => renderRow(item)}
      ListHeaderComponent={props.header}
      ListEmptyComponent={
        <ListPlaceholder
          query={query}
          hasResponse={hasResponse}
          emptyState={emptyState}
          skeleton={skeleton}
        />
      }
      ListFooterComponent={rows.length > 0 ? <PageFooter query={query} /> : undefined}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        contentStyle,
        styles.content,
        {paddingBottom},
        isStale && styles.stale,
        props.contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  stale: {opacity: 0.5},
});
