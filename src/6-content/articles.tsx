import { t } from 'i18next';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventItem, NewsItem } from '../api/content';
import type { Language, Schemas } from '../api/types';
import { CardList } from '../components/Card';
import { Icon, type IconName, IconTile } from '../components/Icon';
import { Text } from '../components/Text';
import { getLanguage } from '../i18n';
import { getDirection } from '../i18n/languages';
import { RADIUS, SPACING } from '../theme';

import { ContentImage } from './ContentImage';
import { EventStatusChip } from './EventStatusChip';
import { formatEventTime, formatPublicationDate } from './schedule';

const LANGUAGE_SUFFIXES = { ar: 'Ar', en: 'En' } as const;

interface ArticleProps<Item> {
  item: Item;
  /** The editor's preview shows either language, with its dates, labels and direction. */
  language?: Language;
}

export function NewsArticle({
  item,
  language = getLanguage(),
}: ArticleProps<Schemas['NewsRequest'] & Pick<NewsItem, 'imageUrl' | 'publishedAt'>>): ReactElement {
  const suffix = LANGUAGE_SUFFIXES[language];
  return (
    <ArticleLayout
      imageUrl={item.imageUrl}
      title={item[`title${suffix}`]}
      body={item[`body${suffix}`]}
      language={language}
    >
      <View style={styles.date}>
        <Icon name="calendar-outline" size={18} color="textSecondary" />
        <ArticleText variant="caption" color="textSecondary" language={language}>
          {formatPublicationDate(item.publishedAt, language)}
        </ArticleText>
      </View>
    </ArticleLayout>
  );
}

export function EventArticle({
  item,
  language = getLanguage(),
}: ArticleProps<Schemas['EventRequest'] & Pick<EventItem, 'imageUrl'>>): ReactElement {
  const suffix = LANGUAGE_SUFFIXES[language];
  const facts: { key: 'starts' | 'ends' | 'venue'; icon: IconName; value: string }[] = [
    { key: 'starts', icon: 'calendar-outline', value: formatEventTime(item.startsAt, language) },
    { key: 'ends', icon: 'flag-outline', value: formatEventTime(item.endsAt, language) },
    { key: 'venue', icon: 'location-outline', value: item[`venue${suffix}`] },
  ];
  return (
    <ArticleLayout
      imageUrl={item.imageUrl}
      title={item[`title${suffix}`]}
      body={item[`description${suffix}`]}
      language={language}
    >
      <EventStatusChip event={item} language={language} />
      <CardList>
        {facts.map(({ key, icon, value }) => (
          <View key={key} accessible style={styles.fact}>
            <IconTile name={icon} />
            <View style={styles.factTexts}>
              <ArticleText variant="caption" color="textSecondary" language={language}>
                {t(`content.${key}`, { lng: language })}
              </ArticleText>
              <ArticleText variant="label" language={language}>
                {value}
              </ArticleText>
            </View>
          </View>
        ))}
      </CardList>
    </ArticleLayout>
  );
}

interface ArticleLayoutProps extends PropsWithChildren {
  imageUrl: string | null;
  title: string;
  body: string;
  language: Language;
}

function ArticleLayout({ imageUrl, title, body, language, children }: ArticleLayoutProps): ReactElement {
  return (
    <View style={[styles.article, { direction: getDirection(language) }]}>
      {imageUrl !== null && <ContentImage url={imageUrl} style={styles.image} />}
      <ArticleText variant="title" language={language}>
        {title}
      </ArticleText>
      {children}
      <ArticleText language={language}>{body}</ArticleText>
    </View>
  );
}

function ArticleText(props: ComponentProps<typeof Text> & { language: Language }): ReactElement {
  return <Text {...props} selectable style={{ writingDirection: getDirection(props.language) }} />;
}

const styles = StyleSheet.create({
  article: { gap: SPACING.lg },
  image: { borderRadius: RADIUS },
  date: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  factTexts: { flex: 1 },
});
