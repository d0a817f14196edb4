import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventItem, NewsItem } from '../api/content';
import type { Language, Schemas } from '../api/types';
import { CardList } from '../components/Card';
import { Hint } from '../components/Notice';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { getLanguage } from '../i18n';
import { formatDate, getCalendarDate } from '../i18n/dates';
import { getDirection } from '../i18n/languages';
import { RADIUS, SPACING } from '../theme';

import { ContentImage } from './ContentImage';
import { EventStatusChip } from './EventStatusChip';
import { formatEventTime } from './schedule';

const LANGUAGE_SUFFIXES = { ar: 'Ar', en: 'En' } as const;

interface ArticleProps<Item> {
  item: Item;
  /** The editor's preview shows either language. */
  language?: Language;
}

export function NewsArticle({
  item,
  language = getLanguage(),
}: ArticleProps<Schemas['NewsRequest'] & Pick<NewsItem, 'imageUrl' | 'publishedAt'>>): ReactElement {
  const suffix = LANGUAGE_SUFFIXES[language];
  return (
    <Article
      imageUrl={item.imageUrl}
      title={item[`title${suffix}`]}
      body={item[`body${suffix}`]}
      language={language}
    >
      <Hint icon="calendar-outline" text={formatDate(getCalendarDate(item.publishedAt))} />
    </Article>
  );
}

export function EventArticle({
  item,
  language = getLanguage(),
}: ArticleProps<Schemas['EventRequest'] & Pick<EventItem, 'imageUrl'>>): ReactElement {
  const { t } = useTranslation();
  const suffix = LANGUAGE_SUFFIXES[language];
  return (
    <Article
      imageUrl={item.imageUrl}
      title={item[`title${suffix}`]}
      body={item[`description${suffix}`]}
      language={language}
    >
      <EventStatusChip event={item} />
      <CardList>
        <Row icon="calendar-outline" title={formatEventTime(item.startsAt)} subtitle={t('content.starts')} />
        <Row icon="flag-outline" title={formatEventTime(item.endsAt)} subtitle={t('content.ends')} />
        <Row icon="location-outline" title={item[`venue${suffix}`]} subtitle={t('content.venue')} />
      </CardList>
    </Article>
  );
}

interface ArticleLayoutProps extends PropsWithChildren {
  imageUrl: string | null;
  title: string;
  body: string;
  language: Language;
}

function Article({ imageUrl, title, body, language, children }: ArticleLayoutProps): ReactElement {
  const direction = getDirection(language);
  return (
    <View style={styles.article}>
      {imageUrl !== null && <ContentImage url={imageUrl} style={styles.image} />}
      <View style={{ direction }}>
        <Text variant="title" language={language} selectable style={{ writingDirection: direction }}>
          {title}
        </Text>
      </View>
      {children}
      <View style={{ direction }}>
        <Text language={language} selectable style={{ writingDirection: direction }}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: SPACING.lg },
  image: { borderRadius: RADIUS },
});
