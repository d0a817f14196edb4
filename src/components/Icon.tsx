import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRightToLeft } from '../i18n';
import { type ColorName, RADIUS, type Tone, TONES, useColors } from '../theme';

export type IconName = IoniconsIconName;

const MIRRORED_ICONS: IconName[] = ['chevron-back', 'chevron-forward', 'log-out-outline'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored = isRightToLeft() && MIRRORED_ICONS.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

export function IconTile({ name, tone = 'brand' }: { name: IconName; tone?: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={name} size={22} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { width: 40, height: 40, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
