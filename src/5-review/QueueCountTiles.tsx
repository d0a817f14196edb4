import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { QueueCounts } from '../api/review';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { SPACING } from '../theme';

const COUNT_KEYS = ['waitingCount', 'overdueCount', 'decidedTodayCount'] as const;
const MIN_TILE_WIDTH = 84;

/** Has the same height without `counts`, so that the list does not move when they arrive. */
export function QueueCountTiles({ counts }: { counts: QueueCounts | undefined }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {COUNT_KEYS.map(key => (
        <Card key={key} accessible style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
          <Text variant="code" color={key === 'overdueCount' && counts?.overdueCount ? 'error' : 'text'}>
            {counts?.[key] ?? '–'}
          </Text>
          <Text variant="small" color="textSecondary">
            {t(`review.queue.${key}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, gap: 0, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
});
