import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { SPACING, useColors } from '../theme';
import { LinkButton } from './Button';
import { QueryPlaceholder, type QueryState } from './QueryView';
import { StateView, type StateViewProps } from './StateView';
import { useRefreshControl } from './useRefreshControl';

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
}

/** The one list: virtualized, paged and refreshable, with its loading, error and empty states. */
export function List<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  header,
}: ListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(query.refetch);

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage?.();
    }
  }

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryPlaceholder query={query} skeleton="list" />
        ) : (
          <StateView {...emptyState} />
        )
      }
      ListFooterComponent={
        <ListFooter
          isLoading={query.isFetchingNextPage}
          hasFailed={query.isFetchNextPageError}
          onRetry={fetchNextPage}
        />
      }
      onEndReached={query.isFetchNextPageError ? undefined : fetchNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

interface ListFooterProps {
  isLoading?: boolean;
  hasFailed?: boolean;
  onRetry(): void;
}

function ListFooter({ isLoading, hasFailed, onRetry }: ListFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (isLoading) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />;
  }
  return hasFailed ? <LinkButton label={t('common.loadMore')} onPress={onRetry} /> : null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
});
