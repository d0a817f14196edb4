import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../theme';

import { LinkButton } from './Button';
import { QueryPlaceholder, type QueryState } from './QueryView';
import { Skeleton, type SkeletonShape } from './Skeleton';
import { StateView, type StateViewProps } from './StateView';
import { useRefreshControl } from './useRefreshControl';
import { useScrollDivider } from './useScrollDivider';

interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

interface ListProps<Item> {
  query: QueryState & Partial<Paging>;
  items: Item[] | undefined;
  renderItem(item: Item): ReactElement;
  emptyState: StateViewProps;
  header?: ReactElement;
  skeleton?: SkeletonShape;
}

/** The one list: virtualized, paged and refreshable, with its loading, error and empty states. */
export function List<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  header,
  skeleton = 'rows',
}: ListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const dividerProps = useScrollDivider();
  const refreshControl = useRefreshControl(query.refetch);
  const [isNextPageRequested, setIsNextPageRequested] = useState(false);
  const { isFetching, fetchNextPage } = query;

  // The next page waits for a running refetch, which it would otherwise cancel.
  useEffect(() => {
    if (isNextPageRequested && !isFetching) {
      setIsNextPageRequested(false);
      fetchNextPage?.();
    }
  }, [fetchNextPage, isFetching, isNextPageRequested]);

  function requestNextPage(): void {
    setIsNextPageRequested(query.hasNextPage === true && !query.isFetchingNextPage);
  }

  return (
    <FlatList
      {...dividerProps}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        ) : (
          <StateView {...emptyState} />
        )
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <Skeleton shape={skeleton} itemCount={1} />
        ) : query.isFetchNextPageError ? (
          <LinkButton label={t('common.loadMore')} onPress={requestNextPage} />
        ) : null
      }
      onEndReached={query.isFetchNextPageError ? undefined : requestNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
});
