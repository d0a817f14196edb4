import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import type { ServiceDefinition } from '../../api/types';
import { FactCard } from '../../components/FactCard';
import { type FormData, showFieldErrors } from '../../components/form/useConfiguredForm';
import { Hint, RequestError } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSubmitDraftMutation } from '../../drafts/hooks';
import { formatFee } from '../../i18n/numbers';
import type { AppNavigation } from '../../navigation/routes';
import { AnswerList } from '../AnswerList';

interface SubmitSheetProps {
  draftId: string;
  definition: ServiceDefinition;
  documentCount: number;
  onClose(): void;
}

/** The summary that the applicant confirms. */
export function SubmitSheet({ draftId, definition, documentCount, onClose }: SubmitSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const form = useFormContext<FormData>();
  const submission = useSubmitDraftMutation();

  function submitDraft(): void {
    submission.mutate(draftId, {
      onSuccess: () => {
        navigation.popToTop();
        navigation.navigate('Confirmation', { applicationId: draftId });
      },
      onError: error => {
        if (showFieldErrors(form, error) || hasErrorCode(error, 'version_conflict')) {
          onClose();
        }
      },
    });
  }

  return (
    <Sheet
      title={t('applications.summaryTitle')}
      onClose={onClose}
      actions={[
        {
          label: t('applications.confirmSubmit'),
          onPress: submitDraft,
          isBusy: submission.isPending,
          requiresConnection: true,
        },
      ]}
    >
      <RequestError error={submission.error} />
      <AnswerList fields={definition.fields} values={form.getValues('values')} />
      <FactCard
        facts={[
          { label: t('applications.documents'), value: String(documentCount) },
          { label: t('applications.feeIfApproved'), value: formatFee(definition.feeQar) },
        ]}
      />
      <Hint text={t('applications.declaration')} />
    </Sheet>
  );
}
