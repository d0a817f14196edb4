import times from 'lodash/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING, useColors } from '../theme';

import { Card } from './Card';
import { FilledStar } from './Logo';

const DEFAULT_ITEM_COUNT = 6;

/** These repeat once per item. The other shapes fill a screen. */
const ITEM_SHAPES = {
  cards: CardShape,
  rows: RowShape,
  tiles: TileShape,
  text: TextShape,
  fields: FieldShape,
};
const SCREEN_SHAPES = { detail: DetailShape, article: ArticleShape, page: PageShape, result: ResultShape };

export type SkeletonShape = keyof typeof ITEM_SHAPES | keyof typeof SCREEN_SHAPES;

interface SkeletonProps {
  shape: SkeletonShape;
  itemCount?: number;
}

export function Skeleton({ shape, itemCount = DEFAULT_ITEM_COUNT }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const Shape = { ...ITEM_SHAPES, ...SCREEN_SHAPES }[shape];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={shape === 'tiles' ? styles.grid : [styles.stack, styles.fill]}
    >
      {times(shape in ITEM_SHAPES ? itemCount : 1, index => (
        <Shape key={index} />
      ))}
    </View>
  );
}

function CardShape(): ReactElement {
  return (
    <Card style={styles.stack}>
      <View style={styles.row}>
        <Bar width="30%" height={12} />
        <Bar width={72} height={22} />
      </View>
      <Bar width="75%" height={16} />
      <Bar width="45%" height={12} />
    </Card>
  );
}

function RowShape(): ReactElement {
  return (
    <Card style={styles.row}>
      <Bar width={40} height={40} />
      <View style={styles.lines}>
        <Bar width="80%" height={16} />
        <Bar width="45%" height={12} />
      </View>
    </Card>
  );
}

function TileShape(): ReactElement {
  return (
    <Card style={styles.tile}>
      <Bar width={26} height={26} />
      <Bar width="80%" height={12} />
    </Card>
  );
}

function TextShape(): ReactElement {
  return (
    <View style={styles.text}>
      <Bar width="65%" height={28} />
      <Bar width="100%" height={16} />
      <Bar width="100%" height={16} />
      <Bar width="80%" height={16} />
    </View>
  );
}

function FieldShape(): ReactElement {
  return (
    <View style={styles.field}>
      <Bar width="40%" height={16} />
      <Bar width="100%" height={CONTROL_HEIGHT} />
    </View>
  );
}

function DetailShape(): ReactElement {
  return (
    <>
      <Bar width={88} height={24} />
      <Bar width="75%" height={36} />
      <RowShape />
      <Bar width="35%" height={24} />
      <CardShape />
      <CardShape />
    </>
  );
}

function ArticleShape(): ReactElement {
  return (
    <>
      <Bar width="100%" height={196} />
      <TextShape />
    </>
  );
}

function ResultShape(): ReactElement {
  return (
    <View style={styles.result}>
      <FilledStar size={136} color="surfaceRaised" />
      <Bar width="60%" height={32} />
      <Bar width="80%" height={16} />
    </View>
  );
}

function PageShape(): ReactElement {
  return <Bar width="100%" height={480} />;
}

export function Bar(size: { width: DimensionValue; height: number }): ReactElement {
  return <View style={[styles.bar, size, { backgroundColor: useColors().surfaceRaised }]} />;
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  text: { gap: SPACING.md, marginTop: SPACING.md },
  field: { gap: SPACING.md, marginBottom: SPACING.sm },
  result: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  fill: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
  tile: { flexGrow: 1, flexBasis: '30%', gap: SPACING.xl },
  bar: { borderRadius: RADIUS },
});
