import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { hasUnsentChanges } from '../../drafts/draft';
import { useDraftSelector, useHasFailedUpload, useSynchronizationError } from '../../drafts/hooks';
import { SPACING } from '../../theme';

const INDICATORS = {
  saved: { icon: 'checkmark-circle', color: 'success' },
  saving: { icon: 'sync-outline', color: 'textSecondary' },
  onDevice: { icon: 'phone-portrait-outline', color: 'warning' },
} as const;

export function SaveIndicator({ draftId }: { draftId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const error = useSynchronizationError(draftId);
  const hasFailedUpload = useHasFailedUpload(draftId);
  const isUnsent = useDraftSelector(draftId, draft => draft !== undefined && hasUnsentChanges(draft));
  const isOnServer = useDraftSelector(draftId, draft => typeof draft?.baseVersion === 'number');
  if (!isUnsent && !isOnServer) {
    return null;
  }
  const state = !isUnsent ? 'saved' : isOnline && !error && !hasFailedUpload ? 'saving' : 'onDevice';
  return (
    <View style={styles.indicator}>
      <Icon name={INDICATORS[state].icon} size={16} color={INDICATORS[state].color} />
      <Text variant="caption" color="textSecondary">
        {t(`applications.saveStates.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '40%',
    paddingHorizontal: SPACING.md,
  },
});
