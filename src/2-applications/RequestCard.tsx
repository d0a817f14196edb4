import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../components/Card';
import { ChipRow } from '../components/Chip';
import { Text } from '../components/Text';
import { isolateText } from '../i18n/text';
import { SPACING } from '../theme';

interface RequestCardProps extends PropsWithChildren {
  overline: string;
  chips: ReactNode;
  title: string;
  subject?: string | null;
  detail: string;
  onPress(): void;
}

/** A row of My requests, of My licences or of the queue. */
export function RequestCard({
  overline,
  chips,
  title,
  subject,
  detail,
  onPress,
  children,
}: RequestCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <Text variant="caption" color="textSecondary">
          {overline}
        </Text>
        <ChipRow>{chips}</ChipRow>
      </View>
      <Text variant="label">{title}</Text>
      {subject ? <Text numberOfLines={2}>{isolateText(subject)}</Text> : null}
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
