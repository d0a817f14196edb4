import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ContentItem, type ContentKind, useEventsQuery, useNewsQuery } from '../../api/content';
import { FilterTabs } from '../../components/FilterTabs';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import type { ContentFilter, ScreenProps } from '../../navigation/routes';
import { getNoEventsState, getNoNewsState } from '../emptyStates';
import { EventCard } from '../EventCard';
import { NewsCard } from '../NewsCard';

const FILTERS: ContentFilter[] = ['news', 'upcoming', 'past'];

/** The editor's tab: every published item, each opening in the editor. */
export function ContentScreen({ navigation, route }: ScreenProps<'Content'>): ReactElement {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'news';
  const kind: ContentKind = filter === 'news' ? 'news' : 'events';
  const newsQuery = useNewsQuery();
  const eventsQuery = useEventsQuery(filter === 'past' ? 'past' : 'upcoming');
  const query = kind === 'news' ? newsQuery : eventsQuery;
  const openEditor = (item?: ContentItem): void => navigation.navigate('ContentEditor', { kind, item });

  return (
    <Screen
      title={t('common.tabs.Content')}
      query={query}
      isScrollable={false}
      actions={[{ label: t(`content.editor.create.${kind}`), icon: 'add', onPress: openEditor }]}
    >
      <FilterTabs
        options={FILTERS.map(key => ({ key, label: t(`content.editor.filters.${key}`) }))}
        selectedKey={filter}
        onSelect={key => navigation.setParams({ filter: key })}
      />
      <List<ContentItem>
        key={filter}
        query={query}
        items={query.data}
        emptyState={kind === 'news' ? getNoNewsState() : getNoEventsState(filter)}
        renderItem={item =>
          'startsAt' in item ? (
            <EventCard event={item} onPress={() => openEditor(item)} />
          ) : (
            <NewsCard item={item} isCompact onPress={() => openEditor(item)} />
          )
        }
      />
    </Screen>
  );
}
