import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type QueueFilter, useQueueCountsQuery, useQueueQuery } from '../api/review';
import { IconButton } from '../components/Button';
import { FilterTabs } from '../components/FilterTabs';
import { List } from '../components/List';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import type { StateViewProps } from '../components/StateView';
import { normalizeText } from '../i18n/text';
import type { ScreenProps } from '../navigation/routes';

import { QueueCard } from './QueueCard';
import { QueueCountTiles } from './QueueCountTiles';
import { useDebouncedValue } from './useDebouncedValue';

const FILTERS: QueueFilter[] = ['all', 'unassigned', 'mine', 'decided'];
const SEARCH_DELAY_MS = 300;

export function QueueScreen({ navigation }: ScreenProps<'Queue'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<QueueFilter>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(normalizeText(searchText), SEARCH_DELAY_MS);
  const query = useQueueQuery(filter, search);
  const countsQuery = useQueueCountsQuery();
  // Offline, the previous results would pass for those of the new search.
  const items = query.isPlaceholderData && query.isPaused ? undefined : query.data;

  function getEmptyState(): StateViewProps {
    if (search === '') {
      return {
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t(`review.queue.empty.${filter}.title`),
        message: t(`review.queue.empty.${filter}.message`),
      };
    }
    // `all` excludes decided applications, so no single filter searches everything.
    const otherFilter = filter === 'all' ? 'decided' : 'all';
    return {
      icon: 'search-outline',
      title: t('common.noResults'),
      message: t('review.queue.noResultsMessage'),
      action: {
        label: t(`review.queue.searchIn.${otherFilter}`),
        variant: 'secondary',
        onPress: () => setFilter(otherFilter),
      },
    };
  }

  return (
    <Screen
      title={t('review.queueTitle')}
      query={query}
      isScrollable={false}
      trailing={
        <IconButton
          icon="chatbox-ellipses-outline"
          color="text"
          label={t('review.templates.title')}
          onPress={() => navigation.navigate('ReplyTemplates')}
        />
      }
    >
      <SearchField isInset label={t('review.queue.search')} value={searchText} onChange={setSearchText} />
      <FilterTabs<QueueFilter>
        options={FILTERS.map(key => ({ key, label: t(`review.queue.filters.${key}`) }))}
        selectedKey={filter}
        onSelect={setFilter}
      />
      {/* Key and header follow `searchText`, so that rows move on a keystroke and not under a later tap. */}
      <List
        key={`${filter}:${searchText}`}
        skeleton="cards"
        query={{
          ...query,
          data: items,
          refetch: () => Promise.all([query.refetch(), countsQuery.refetch()]),
        }}
        items={items}
        header={searchText === '' ? <QueueCountTiles counts={countsQuery.data} /> : undefined}
        emptyState={getEmptyState()}
        renderItem={item => (
          <QueueCard
            item={item}
            onPress={() => navigation.navigate('ReviewDetail', { applicationId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
