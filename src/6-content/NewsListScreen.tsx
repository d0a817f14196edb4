import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewsQuery } from '../api/content';
import { List } from '../components/List';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/routes';

import { getNoNewsState } from './emptyStates';
import { NewsCard } from './NewsCard';

export function NewsListScreen({ navigation }: ScreenProps<'NewsList'>): ReactElement {
  const { t } = useTranslation();
  const query = useNewsQuery();
  return (
    <Screen title={t('content.news')} query={query} isScrollable={false}>
      <List
        query={query}
        items={query.data}
        emptyState={getNoNewsState()}
        renderItem={item => (
          <NewsCard
            item={item}
            isCompact={item !== query.data?.[0]}
            onPress={() => navigation.navigate('NewsDetail', { newsId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
