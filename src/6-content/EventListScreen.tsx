import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type EventFilter, useEventMonthsQuery, useEventsQuery } from '../api/content';
import { FilterTabs } from '../components/FilterTabs';
import { List } from '../components/List';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/routes';

import { getNoEventsState } from './emptyStates';
import { EventCard } from './EventCard';
import { formatMonth } from './schedule';

export function EventListScreen({ navigation }: ScreenProps<'EventList'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<EventFilter>('upcoming');
  const query = useEventsQuery(filter);
  const monthsQuery = useEventMonthsQuery();

  return (
    <Screen title={t('content.events')} query={query} isScrollable={false}>
      <FilterTabs
        options={[
          { key: 'upcoming', label: t('content.upcoming') },
          ...(monthsQuery.data ?? []).map(month => ({ key: month, label: formatMonth(month) })),
          { key: 'past', label: t('content.past') },
        ]}
        selectedKey={filter}
        onSelect={setFilter}
      />
      <List
        key={filter}
        query={{ ...query, refetch: () => Promise.all([query.refetch(), monthsQuery.refetch()]) }}
        items={query.data}
        emptyState={getNoEventsState(filter)}
        renderItem={event => (
          <EventCard
            event={event}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          />
        )}
      />
    </Screen>
  );
}
