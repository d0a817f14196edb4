import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';

import { Card } from './Card';
import { Text } from './Text';

/** A few short figures, side by side. */
export function FactCard({ facts }: { facts: { label: string; value: string }[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fact: { flexGrow: 1, flexShrink: 1 },
});
