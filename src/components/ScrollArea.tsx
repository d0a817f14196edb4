import { createContext, type PropsWithChildren, type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '../theme';

import { useRefreshControl } from './useRefreshControl';
import { useScrollDivider } from './useScrollDivider';

/** Scrolls the enclosing `ScrollArea` to a view. Null outside one. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollAreaProps extends PropsWithChildren {
  /** The height of what is pinned above the keyboard. */
  keyboardOffset?: number;
  onRefresh?(): Promise<unknown>;
}

/** A screen's scrolling content. It keeps the focused field above the keyboard. */
export function ScrollArea({ keyboardOffset = 0, onRefresh, children }: ScrollAreaProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const dividerProps = useScrollDivider();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - SPACING.lg }),
      );
    }
  }, []);

  return (
    <KeyboardAwareScrollView
      {...dividerProps}
      ref={scrollViewRef}
      bottomOffset={keyboardOffset + SPACING.xl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.screen, paddingTop: SPACING.md },
});
