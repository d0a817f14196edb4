import { type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getLanguage } from '../i18n';
import { describeError } from '../i18n/errors';
import { type ColorName, RADIUS, SPACING, type Tone, TONES, TYPOGRAPHY, useColors } from '../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  title: string;
  message?: string;
}

export function Notice({ tone, title, message, children }: NoticeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.notice, { backgroundColor: colors[TONES[tone].background] }]}>
      <Text variant="label" color={TONES[tone].foreground}>
        {title}
      </Text>
      {message ? <Text selectable>{message}</Text> : null}
      {children}
    </View>
  );
}

interface HintProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

export function Hint({
  text,
  icon = 'information-circle-outline',
  color = 'textSecondary',
}: HintProps): ReactElement {
  const { lineHeight = 0 } = TYPOGRAPHY[getLanguage()].caption;
  const firstLineHeight = lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.hint}>
      <View style={[styles.hintIcon, { height: firstLineHeight }]}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </View>
  );
}

/** Screen readers announce the message when it appears. */
export function ErrorMessage({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <Hint text={message} icon="alert-circle" color="error" />;
}

/** Renders nothing while `error` is null. */
export function RequestError({ error }: { error: unknown }): ReactElement | null {
  return error ? <ErrorMessage message={describeError(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.lg, gap: SPACING.xs, borderRadius: RADIUS },
  hint: { flexDirection: 'row', gap: SPACING.sm },
  hintIcon: { justifyContent: 'center' },
});
