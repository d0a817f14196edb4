import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PILL_RADIUS, SPACING, useColors } from '../theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  /** Undefined until the value is known. */
  isOn: boolean | undefined;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, since the platform's control alone is smaller than a touch target. */
export function SwitchRow({ title, subtitle, isOn, isDisabled, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn === true}
      disabled={isDisabled || isOn === undefined}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <View
        style={[
          styles.track,
          isOn && styles.onTrack,
          { backgroundColor: isOn ? colors.primary : colors.inputBorder },
        ]}
      >
        {isOn !== undefined && <View style={[styles.thumb, { backgroundColor: colors.onBrand }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
  track: { width: 50, height: 30, flexDirection: 'row', padding: 3, borderRadius: PILL_RADIUS },
  onTrack: { justifyContent: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: PILL_RADIUS },
});
