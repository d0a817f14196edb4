import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '../theme';
import { Card } from './Card';

export type SkeletonShape = 'list' | 'detail' | 'page';

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {shape === 'page' && <Bar width="100%" height={480} />}
      {shape === 'detail' && <Bar width="75%" height={36} />}
      {shape !== 'page' &&
        ['first', 'second', 'third'].map(key => (
          <Card key={key} style={styles.container}>
            <Bar width="35%" height={12} />
            <Bar width="80%" height={18} />
            <Bar width="55%" height={12} />
          </Card>
        ))}
    </View>
  );
}

function Bar(size: { width: DimensionValue; height: number }): ReactElement {
  return <View style={[styles.bar, size, { backgroundColor: useColors().surfaceRaised }]} />;
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  bar: { borderRadius: RADIUS },
});
