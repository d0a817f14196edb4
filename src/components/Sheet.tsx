import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, RADIUS, SPACING, useColors } from '../theme';

import { type Action, ActionBar } from './ActionBar';
import { IconButton } from './Button';
import { ScrollToViewContext } from './ScrollArea';
import { Text } from './Text';

const SLIDE_DISTANCE = 160;

interface SheetProps extends PropsWithChildren {
  title: string;
  actions?: Action[];
  onClose(): void;
}

/** A bottom sheet, open while it is mounted. The scrim, Close and Android's Back all call `onClose`. */
export function Sheet({ title, actions, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  // withTiming skips the animation under Reduce Motion.
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            slideStyle,
            {
              paddingBottom: insets.bottom + SPACING.md,
              backgroundColor: colors.background,
              borderColor: colors.border,
            },
          ]}
        >
          <View style={styles.header}>
            <Text variant="heading">{title}</Text>
            <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <ScrollToViewContext value={null}>{children}</ScrollToViewContext>
          </ScrollView>
          {actions && (
            <View style={styles.content}>
              <ActionBar actions={actions} />
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopStartRadius: 2 * RADIUS,
    borderTopEndRadius: 2 * RADIUS,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.md,
    paddingStart: SPACING.screen,
    paddingEnd: SPACING.sm,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
