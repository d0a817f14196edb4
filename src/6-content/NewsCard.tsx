import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { NewsItem } from '../api/content';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { formatDate, getCalendarDate } from '../i18n/dates';
import { RADIUS, SPACING } from '../theme';

import { ContentImage } from './ContentImage';

interface NewsCardProps {
  item: NewsItem;
  /** Puts a small image beside the text, in place of a wide one above it. */
  isCompact?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function NewsCard({ item, isCompact, onPress, style }: NewsCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={[isCompact ? styles.compactCard : styles.card, style]}>
      <ContentImage url={item.thumbnailUrl} style={isCompact ? styles.compactImage : styles.image} />
      <View style={isCompact ? styles.compactTexts : styles.texts}>
        <Text variant="label" numberOfLines={3}>
          {localize(item, 'title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(getCalendarDate(item.publishedAt))}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  image: { aspectRatio: 7 / 3 },
  texts: { gap: 2, padding: SPACING.md },
  compactCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  compactImage: { width: 96, aspectRatio: 6 / 5, borderRadius: RADIUS },
  compactTexts: { flex: 1, gap: 2 },
});
