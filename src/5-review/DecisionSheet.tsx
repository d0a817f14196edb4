import { t } from 'i18next';
import { type ReactElement, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { hasErrorCode } from '../api/ApiError';
import { type Decision, type DecisionResult, useDecisionMutation } from '../api/review';
import type { FormValues, Review } from '../api/types';
import type { Action } from '../components/ActionBar';
import type { FormField } from '../components/form/formField';
import { FormFields } from '../components/form/FormFields';
import { showFieldErrors, useConfiguredForm } from '../components/form/useConfiguredForm';
import { getText } from '../components/form/validation';
import { Hint, Notice, RequestError } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { isolateText } from '../i18n/text';

import { convertToFlagRequest, type UnsentFlag, useUnsentFlags } from './flags';
import { useIsAssignee } from './reviewState';
import { createCommentField, getComment, useFormatComment } from './templates/comments';
import { TemplatePicker } from './templates/TemplatePicker';
import { useAssignActions } from './useAssignActions';

interface DecisionSheetProps {
  review: Review;
  decision: Decision;
  /** The values with which this decision's sheet was last closed. */
  savedValues: FormValues | undefined;
  onDecided(result: DecisionResult): void;
  onClose(values: FormValues): void;
}

export function DecisionSheet({
  review,
  decision,
  savedValues,
  onDecided,
  onClose,
}: DecisionSheetProps): ReactElement {
  const isAssignee = useIsAssignee(review);
  const flags = useUnsentFlags(review.id);
  const form = useConfiguredForm(
    currentValues => getDecisionFields(decision, currentValues),
    savedValues ?? { feeQar: review.definition.feeQar },
  );
  const values = useWatch({ control: form.control, name: 'values' });
  const mutation = useDecisionMutation(review.id, decision);
  const [assignError, setAssignError] = useState<Error | null>(null);
  const assignActions = useAssignActions(review, {
    onSuccess: mutation.reset,
    onError: setAssignError,
  });

  const sendDecision = form.handleSubmit(() => {
    const { text, templateId } = getComment(values);
    mutation.mutate(
      {
        version: review.version,
        note: text,
        noteTemplateId: templateId,
        ...(decision === 'approve' && { feeQar: getText(values, 'feeQar') }),
        ...(decision === 'return' && { flags: flags.map(convertToFlagRequest) }),
      },
      { onSuccess: onDecided, onError: error => showFieldErrors(form, error) },
    );
  });
  const confirmAction: Action = {
    label: t(`review.${decision}.confirm`),
    variant: decision === 'reject' ? 'destructive' : 'primary',
    onPress: sendDecision,
    isBusy: mutation.isPending,
    requiresConnection: true,
  };
  // The decision's own result reaches the cache before the mutation settles.
  const hasConflict = !isAssignee && !mutation.isPending && !mutation.isSuccess;
  const error = hasConflict ? assignError : mutation.error;

  return (
    <Sheet
      title={t(`review.${decision}.title`)}
      onClose={() => mutation.isPending || onClose(values)}
      actions={hasConflict ? assignActions : [confirmAction]}
    >
      {hasConflict && <ConflictNotice review={review} />}
      {!hasErrorCode(error, 'invalid_fields') && <RequestError error={error} />}
      {flags.length > 0 && <FlagSummary flags={flags} isSent={decision === 'return'} />}
      <FormProvider {...form}>
        <FormFields fields={getDecisionFields(decision, values)} />
        <TemplatePicker />
      </FormProvider>
    </Sheet>
  );
}

function ConflictNotice({ review }: { review: Review }): ReactElement {
  return review.status === 'underReview' ? (
    <Notice
      tone="warning"
      title={t('review.conflict.reassignedTitle', { name: isolateText(review.reviewerName ?? '') })}
      message={t('review.conflict.reassignedMessage')}
    />
  ) : (
    <Notice
      tone="warning"
      title={t('review.conflict.statusTitle', { status: t(`common.statuses.${review.status}`) })}
      message={t('review.conflict.statusMessage')}
    />
  );
}

function FlagSummary({ flags, isSent }: { flags: UnsentFlag[]; isSent: boolean }): ReactElement {
  const formatComment = useFormatComment();
  if (!isSent) {
    return <Hint icon="flag" color="warning" text={t('review.flags.notSent')} />;
  }
  return (
    <Notice tone="warning" title={t('review.flags.count', { count: flags.length })}>
      {flags.map(flag => (
        <Text key={`${flag.target}.${flag.key}`} variant="caption">
          <Text variant="captionStrong">{flag.label}: </Text>
          {formatComment(flag)}
        </Text>
      ))}
    </Notice>
  );
}

function getDecisionFields(decision: Decision, values: FormValues): FormField[] {
  const noteField = createCommentField(values, {
    label: t(`review.${decision}.note`),
    hint: t(`review.${decision}.hint`),
    required: decision !== 'approve',
  });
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
