import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, CONTROL_HEIGHT, RADIUS, SPACING, useColors } from '../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onBrand', background: 'primary', border: 'primary' },
  secondary: { foreground: 'accent', background: 'transparent', border: 'accent' },
  neutral: { foreground: 'text', background: 'surface', border: 'inputBorder' },
  inverse: { foreground: 'background', background: 'text', border: 'text' },
  destructive: { foreground: 'error', background: 'transparent', border: 'error' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text variant="label" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface LinkButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled' | 'style'> {
  color?: ColorName;
}

export function LinkButton({
  label,
  onPress,
  color = 'accent',
  isDisabled,
  style,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={[styles.centered, style]}>
      <Text variant="captionStrong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends LinkButtonProps {
  icon: IconName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.centered, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
