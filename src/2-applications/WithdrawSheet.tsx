import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../components/ConfirmSheet';
import { useWithdrawMutation } from '../drafts/hooks';

interface WithdrawSheetProps {
  applicationId: string;
  /** Undefined for a draft that exists only on this device. */
  version: number | undefined;
  onWithdrawn(): void;
  onClose(): void;
}

export function WithdrawSheet({
  applicationId,
  version,
  onWithdrawn,
  onClose,
}: WithdrawSheetProps): ReactElement {
  const { t } = useTranslation();
  const withdrawal = useWithdrawMutation(applicationId);
  return (
    <ConfirmSheet
      title={t('applications.withdrawTitle')}
      message={t('applications.withdrawMessage')}
      error={withdrawal.error}
      onClose={onClose}
      action={{
        label: t('applications.withdraw'),
        isBusy: withdrawal.isPending,
        requiresConnection: version !== undefined,
        onPress: () => withdrawal.mutate(version, { onSuccess: onWithdrawn }),
      }}
    />
  );
}
