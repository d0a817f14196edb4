import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { getNoEventsState, getNoNewsState } from '../6-content/emptyStates';
import { EventCard } from '../6-content/EventCard';
import { NewsCard } from '../6-content/NewsCard';
import type { HomeContent } from '../api/content';
import { CardList } from '../components/Card';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import type { StateViewProps } from '../components/StateView';
import type { AppNavigation } from '../navigation/routes';
import { SPACING } from '../theme';

const NEWS_CARD_WIDTH = 264;

export function LatestContent({ content: { news, events } }: { content: HomeContent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <>
      <Section
        title={t('home.latestNews')}
        link={{ label: t('common.seeAll'), onPress: () => navigation.navigate('NewsList') }}
      >
        {news.length === 0 ? (
          <EmptySection {...getNoNewsState()} />
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.carousel}
            contentContainerStyle={styles.carouselContent}
          >
            {news.map(item => (
              <NewsCard
                key={item.id}
                item={item}
                onPress={() => navigation.navigate('NewsDetail', { newsId: item.id })}
                style={styles.newsCard}
              />
            ))}
          </ScrollView>
        )}
      </Section>
      <Section
        title={t('home.upcomingEvents')}
        link={{ label: t('common.seeAll'), onPress: () => navigation.navigate('EventList') }}
      >
        {events.length === 0 && <EmptySection {...getNoEventsState('upcoming')} />}
        {events.map(event => (
          <EventCard
            key={event.id}
            event={event}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          />
        ))}
      </Section>
    </>
  );
}

function EmptySection({ icon, title, message }: StateViewProps): ReactElement {
  return (
    <CardList>
      <Row icon={icon} tone="neutral" title={title} subtitle={message} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.screen },
  carouselContent: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
  newsCard: { width: NEWS_CARD_WIDTH },
});
