import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PILL_RADIUS, SPACING, useColors } from '../theme';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  /** Adds the screen's padding, for a field that is pinned above a list. */
  isInset?: boolean;
}

export function SearchField({ label, value, onChange, isInset }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.field, isInset && styles.inset, { backgroundColor: colors.surfaceRaised }]}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    borderRadius: PILL_RADIUS,
  },
  inset: { marginHorizontal: SPACING.screen, marginVertical: SPACING.sm },
  input: { flex: 1, minHeight: 48 },
});
