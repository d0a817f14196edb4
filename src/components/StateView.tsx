import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone, TONES } from '../theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { FilledStar } from './Logo';
import { Text } from './Text';

const STAR_SIZE = 136;

export interface StateViewProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** The one view for empty, error and result states. */
export function StateView({
  icon,
  tone = 'brand',
  title,
  message,
  action,
  children,
}: StateViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.emblem}>
        <FilledStar size={STAR_SIZE} color={TONES[tone].background} />
        <View style={styles.icon}>
          <Icon name={icon} size={48} color={TONES[tone].foreground} />
        </View>
      </View>
      <Text variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered selectable>
        {message}
      </Text>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  emblem: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.sm },
  icon: { position: 'absolute' },
  action: { alignSelf: 'center', minWidth: 200, marginTop: SPACING.md },
});
