import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewsItemQuery } from '../api/content';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { localize } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

import { NewsArticle } from './articles';
import { omitDeletedItem } from './omitDeletedItem';
import { ShareButton } from './ShareButton';

export function NewsDetailScreen({ route }: ScreenProps<'NewsDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = omitDeletedItem(useNewsItemQuery(route.params.newsId));
  return (
    <Screen
      title={t('content.news')}
      query={query}
      trailing={
        query.data && (
          <ShareButton
            title={localize(query.data, 'title')}
            text={localize(query.data, 'body')}
            link={{ resource: 'news', id: query.data.id }}
          />
        )
      }
    >
      <QueryView query={query} skeleton="article">
        {item => <NewsArticle item={item} />}
      </QueryView>
    </Screen>
  );
}
