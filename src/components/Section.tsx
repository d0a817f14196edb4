import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';

import { LinkButton } from './Button';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  link?: { label: string; onPress(): void };
}

export function Section({ title, link, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="heading">{title}</Text>
        {link && <LinkButton {...link} style={styles.link} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  link: { marginVertical: -SPACING.md, alignItems: 'flex-end' },
});
