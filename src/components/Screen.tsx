import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useColors } from '../theme';

import { type Action, ActionBar } from './ActionBar';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';
import type { QueryState } from './QueryView';
import { ScrollArea } from './ScrollArea';

interface ScreenProps extends HeaderProps, PropsWithChildren {
  /** The screen's main data: it dates the offline banner, and pulling down refetches it. */
  query?: QueryState;
  /** Pinned above the keyboard and the safe area. */
  actions?: Action[];
  /** False when the content is a list or a viewer that scrolls itself. */
  isScrollable?: boolean;
}

export function Screen({
  query,
  actions = [],
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // A tab bar covers the bottom inset itself.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <View
      style={[
        styles.fill,
        { paddingTop: insets.top, paddingBottom: bottomInset, backgroundColor: colors.background },
      ]}
    >
      <OfflineBanner updatedAt={query?.dataUpdatedAt ?? 0} />
      <Header {...headerProps} />
      {isScrollable ? (
        <ScrollArea keyboardOffset={footerHeight} onRefresh={query?.refetch}>
          {children}
        </ScrollArea>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {actions.length > 0 && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { borderColor: colors.border, backgroundColor: colors.background }]}
          >
            <ActionBar actions={actions} />
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md, borderTopWidth: 1 },
});
