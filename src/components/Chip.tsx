import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApplicationStatus } from '../api/types';
import { PILL_RADIUS, SPACING, type Tone, TONES, useColors } from '../theme';

import { Text } from './Text';

export const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  underReview: 'info',
  returned: 'warning',
  awaitingPayment: 'warning',
  issued: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
};

export function Chip({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[TONES[tone].background] }]}>
      <Text variant="small" color={TONES[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

export function StatusChip({ status }: { status: ApplicationStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`common.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: PILL_RADIUS },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
