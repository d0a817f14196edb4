import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, useColors } from '../theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterTabsProps<Key extends string> {
  options: { key: Key; label: string }[];
  selectedKey: Key;
  onSelect(key: Key): void;
}

export function FilterTabs<Key extends string>({
  options,
  selectedKey,
  onSelect,
}: FilterTabsProps<Key>): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map(({ key, label }) => {
          const isSelected = key === selectedKey;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              style={[
                styles.tab,
                { borderColor: isSelected ? colors.onPrimaryContainer : colors.transparent },
              ]}
            >
              <Text variant={isSelected ? 'label' : 'body'} color={isSelected ? 'text' : 'textSecondary'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1 },
  tabs: { gap: SPACING.screen, paddingHorizontal: SPACING.screen },
  tab: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: 2 },
});
