import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../api/useIsOnline';
import { formatTimestamp } from '../i18n/dates';
import { SPACING, useColors } from '../theme';

import { Hint } from './Notice';
import { useAnnouncement } from './useAnnouncement';

/** `updatedAt` is when the screen's data was fetched, or 0 if it has none. */
export function OfflineBanner({ updatedAt }: { updatedAt: number }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  // Every mounted screen has a banner; only the visible one announces it.
  useAnnouncement(useIsFocused() && !isOnline ? t('common.offline') : null);
  if (isOnline) {
    return null;
  }
  const text = updatedAt
    ? t('common.offlineSince', { time: formatTimestamp(updatedAt) })
    : t('common.offline');
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors.warningContainer }]}>
      <Hint icon="cloud-offline-outline" color="warning" text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
