import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { describeError } from '../i18n/errors';
import { RADIUS, SPACING, TONES, useColors } from '../theme';

import { Icon } from './Icon';
import { Text } from './Text';

type ToastTone = 'success' | 'error';

const VISIBILITY_MS: Record<ToastTone, number> = { success: 2500, error: 7000 };

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastMessage tone="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage tone="error" message={text1} />,
};

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A toast appears behind an open sheet; there, use `RequestError`. */
export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}

export function ToastHost(): ReactElement {
  // The offset leaves the header's Back button uncovered.
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 56} />;
}

function ToastMessage({ tone, message }: { tone: ToastTone; message?: string }): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.toast, { backgroundColor: colors[background], borderColor: colors[foreground] }]}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} size={20} color={foreground} />
      <Text variant="captionStrong" color={foreground}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '90%',
    padding: SPACING.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS,
  },
});
