import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '../theme';

import { Icon, type IconName, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. It is outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row({ title, subtitle, icon, tone, trailing, onPress }: RowProps): ReactElement {
  const Content = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Content {...(onPress && { onPress })} style={styles.content}>
        {icon && <IconTile name={icon} tone={tone} />}
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {onPress && !trailing && <Icon name="chevron-forward" size={20} color="textSecondary" />}
      </Content>
      {trailing}
    </View>
  );
}

/** A label and its value, side by side where they fit. */
export function ValueRow({
  label,
  value,
  isEmphasized,
}: {
  label: string;
  value: string;
  isEmphasized?: boolean;
}): ReactElement {
  return (
    <View accessible style={styles.valueRow}>
      <Text variant={isEmphasized ? 'label' : 'caption'} color={isEmphasized ? 'text' : 'textSecondary'}>
        {label}
      </Text>
      <Text variant={isEmphasized ? 'label' : 'body'} selectable>
        {value}
      </Text>
    </View>
  );
}

interface ChoiceRowProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceRow({ label, isSelected, onPress }: ChoiceRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.choiceRow}>
      <Text style={styles.texts}>{label}</Text>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accent' : 'inputBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  choiceRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
