import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { SPACING, useColors } from '../theme';

import type { TabName } from './routes';

const MAX_LABEL_SCALE = 1.3;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Catalogue: { selected: 'grid', unselected: 'grid-outline' },
  MyRequests: { selected: 'documents', unselected: 'documents-outline' },
  MyLicences: { selected: 'ribbon', unselected: 'ribbon-outline' },
  Content: { selected: 'newspaper', unselected: 'newspaper-outline' },
  Queue: { selected: 'file-tray-full', unselected: 'file-tray-full-outline' },
};

/** Grows with its labels, where the default bar has a fixed height that clips Arabic and large text. */
export function TabBar({
  state,
  navigation,
  insets,
  tabNames,
}: BottomTabBarProps & { tabNames: TabName[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, borderColor: colors.border, backgroundColor: colors.background },
      ]}
    >
      {tabNames.map((tabName, index) => {
        const isSelected = state.index === index;
        const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
        function selectTab(): void {
          // The tab's stack listens to this event, and pops to its first screen when already selected.
          navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
          navigation.navigate(`${tabName}Tab`);
        }
        return (
          <Touchable
            key={tabName}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[tabName][isSelected ? 'selected' : 'unselected']} color={color} />
            <Text variant="small" color={color} isCentered maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {t(`common.tabs.${tabName}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
