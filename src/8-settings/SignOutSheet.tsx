import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../components/ConfirmSheet';
import { hasUnsentChanges } from '../drafts/draft';
import { useOptionalDraftServices } from '../drafts/DraftsProvider';
import { useAppSelector } from '../store/hooks';
import { getInputPath, hasUnsentInputs } from '../store/unsentInputs';

import { useSignOutMutation } from './sessionMutations';

export function SignOutSheet({ userId, onClose }: { userId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOutMutation(userId);
  const hasInputs = useAppSelector(state => hasUnsentInputs(state.unsentInputs, getInputPath(userId)));
  const drafts = Object.values(useOptionalDraftServices()?.store.drafts.getEntries() ?? {});
  return (
    <ConfirmSheet
      title={t('settings.signOutTitle')}
      message={t(
        hasInputs || drafts.some(hasUnsentChanges) ? 'settings.signOutWarning' : 'settings.signOutMessage',
      )}
      action={{ label: t('settings.signOut'), isBusy: signOut.isPending, onPress: signOut.mutate }}
      error={signOut.error}
      onClose={onClose}
    />
  );
}
