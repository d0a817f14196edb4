import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { hasErrorCode } from '../api/ApiError';
import { type Decision, useDecisionMutation } from '../api/review';
import type { FormValues, Review } from '../api/types';
import type { FormField } from '../components/form/formField';
import { FormFields } from '../components/form/FormFields';
import { showFieldErrors, useConfiguredForm } from '../components/form/useConfiguredForm';
import { getText } from '../components/form/validation';
import { RequestError } from '../components/Notice';
import { Sheet } from '../components/Sheet';

const MAX_NOTE_LENGTH = 2000;

interface DecisionSheetProps {
  review: Review;
  decision: Decision;
  onDecided(): void;
  onClose(): void;
}

export function DecisionSheet({ review, decision, onDecided, onClose }: DecisionSheetProps): ReactElement {
  const fields = getDecisionFields(decision);
  const initialValues: FormValues = decision === 'approve' ? { feeQar: review.definition.feeQar } : {};
  const form = useConfiguredForm(fields, initialValues);
  const mutation = useDecisionMutation(review.id, decision);

  const sendDecision = form.handleSubmit(({ values }) =>
    mutation.mutate(
      {
        version: review.version,
        note: getText(values, 'note'),
        feeQar: getText(values, 'feeQar') || undefined,
      },
      { onSuccess: onDecided, onError: error => showFieldErrors(form, error) },
    ),
  );

  return (
    <Sheet
      title={t(`review.${decision}.title`)}
      onClose={onClose}
      actions={[
        {
          label: t(`review.${decision}.confirm`),
          variant: decision === 'reject' ? 'destructive' : 'primary',
          onPress: sendDecision,
          isBusy: mutation.isPending,
          requiresConnection: true,
        },
      ]}
    >
      <FormProvider {...form}>
        <FormFields fields={fields} />
      </FormProvider>
      {!hasErrorCode(mutation.error, 'invalid_fields') && <RequestError error={mutation.error} />}
    </Sheet>
  );
}

function getDecisionFields(decision: Decision): FormField[] {
  const noteField: FormField = {
    key: 'note',
    type: 'text',
    label: t(`review.${decision}.note`),
    hint: t(`review.${decision}.hint`),
    required: decision !== 'approve',
    maxLength: MAX_NOTE_LENGTH,
  };
  const feeField: FormField = {
    key: 'feeQar',
    type: 'text',
    label: t('review.fee'),
    invalidMessage: t('review.invalidFee'),
    required: true,
    inputProps: { inputMode: 'decimal' },
  };
  return decision === 'approve' ? [feeField, noteField] : [noteField];
}
