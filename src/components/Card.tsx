import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, useColors } from '../theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?(): void;
  ref?: Ref<View>;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

/** A card of rows, with a divider between each two. */
export function CardList({
  children,
  ...props
}: PropsWithChildren<Pick<ViewProps, 'role' | 'aria-label'>>): ReactElement {
  const colors = useColors();
  return (
    <Card {...props} style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.xs, borderWidth: 1, borderRadius: RADIUS },
  list: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
});
