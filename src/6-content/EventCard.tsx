import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventItem } from '../api/content';
import { Card } from '../components/Card';
import { Hint } from '../components/Notice';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { convertToQatarTime, formatUtcFields } from '../i18n/dates';
import { RADIUS, SPACING, useColors } from '../theme';

import { EventStatusChip } from './EventStatusChip';
import { formatSchedule } from './schedule';

export function EventCard({ event, onPress }: { event: EventItem; onPress(): void }): ReactElement {
  const colors = useColors();
  const start = convertToQatarTime(event.startsAt);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View aria-hidden style={[styles.dateBlock, { backgroundColor: colors.primaryContainer }]}>
        <Text variant="heading" role="none" language="en" color="onPrimaryContainer">
          {start.getUTCDate()}
        </Text>
        <Text variant="small" color="onPrimaryContainer">
          {formatUtcFields(start, { month: 'short' })}
        </Text>
      </View>
      <View style={styles.texts}>
        <EventStatusChip event={event} />
        <Text variant="label">{localize(event, 'title')}</Text>
        <Hint icon="time-outline" text={formatSchedule(event)} />
        <Hint icon="location-outline" text={localize(event, 'venue')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  dateBlock: { minWidth: 60, alignItems: 'center', padding: SPACING.sm, borderRadius: RADIUS },
  texts: { flex: 1, gap: SPACING.xs },
});
