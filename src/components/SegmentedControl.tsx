import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '../api/types';
import { RADIUS, SPACING, useColors } from '../theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Key extends string> {
  label: string;
  options: { key: Key; label: string; language?: Language }[];
  selectedKey: Key;
  onSelect(key: Key): void;
}

/** A choice among two or three short options. */
export function SegmentedControl<Key extends string>({
  label,
  options,
  selectedKey,
  onSelect,
}: SegmentedControlProps<Key>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map(option => {
        const isSelected = option.key === selectedKey;
        return (
          <Touchable
            key={option.key}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.key)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onBrand' : 'textSecondary'}
              language={option.language}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.md, borderRadius: RADIUS },
});
