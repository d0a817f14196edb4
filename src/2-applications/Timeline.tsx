import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StatusEvent } from '../api/types';
import { Card } from '../components/Card';
import { STATUS_TONES } from '../components/Chip';
import { Text } from '../components/Text';
import { formatTimestamp } from '../i18n/dates';
import { isolateText } from '../i18n/text';
import { PILL_RADIUS, SPACING, TONES, useColors } from '../theme';

/** `events` are newest first. The newest note is not repeated, because the screen shows it above. */
export function Timeline({ events }: { events: StatusEvent[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card style={styles.card}>
      {events.map((event, index) => {
        const isLast = index === events.length - 1;
        const dotColor = index === 0 ? TONES[STATUS_TONES[event.to]].foreground : 'inputBorder';
        return (
          <View key={event.id} accessible style={styles.event}>
            <View style={styles.track}>
              <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
              {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spaced]}>
              <Text variant="label">
                {event.from === 'returned' && event.to === 'submitted'
                  ? t('applications.resubmitted')
                  : t(`applications.events.${event.to}`)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {upperFirst(formatTimestamp(event.at))}
              </Text>
              {index > 0 && event.note ? <Text variant="caption">{isolateText(event.note)}</Text> : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  event: { flexDirection: 'row', gap: SPACING.lg },
  track: { alignItems: 'center' },
  dot: { width: 12, height: 12, marginTop: 6, borderRadius: PILL_RADIUS },
  line: { flex: 1, width: 2, marginBottom: -6 },
  texts: { flex: 1 },
  spaced: { paddingBottom: SPACING.md },
});
