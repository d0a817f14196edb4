import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIUS, SPACING, useColors } from '../theme';

import { StarPattern } from './Logo';

const PATTERN_SIZE = 240;

/** The brand gradient with the star pattern. Its content uses the `onBrand` colours. */
export function BrandCard({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View style={[styles.card, { backgroundColor: colors.brandEnd }, style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.brandStart} />
              <Stop offset="1" stopColor={colors.brandEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.pattern}>
          <StarPattern size={PATTERN_SIZE} color="onBrand" />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS, overflow: 'hidden' },
  background: { zIndex: -1 },
  pattern: { position: 'absolute', top: -PATTERN_SIZE / 4, end: -PATTERN_SIZE / 3 },
});
