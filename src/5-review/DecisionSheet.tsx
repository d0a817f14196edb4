import { t } from 'i18next';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { hasErrorCode } from '../api/ApiError';
import { type Decision, useDecisionMutation } from '../api/review';
import type { ApplicationStatus, Review } from '../api/types';
import type { Action } from '../components/ActionBar';
import { FormFields } from '../components/form/FormFields';
import { showFieldErrors } from '../components/form/useConfiguredForm';
import { useUnsentForm } from '../components/form/useUnsentForm';
import { Hint, Notice, RequestError } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { isolateText } from '../i18n/text';
import { useSignedInUser } from '../store/hooks';

import { createDecisionRequest, getDecisionFields } from './decisionForm';
import type { DecisionOutcome } from './DecisionResultView';
import { type UnsentFlag, useUnsentFlags } from './flags';
import { getUnsentReviewKey, useIsAssignee } from './reviewState';
import { EMPTY_COMMENT_VALUES, useFormatComment } from './templates/comments';
import { TemplatePicker } from './templates/TemplatePicker';
import { useAssignActions } from './useAssignActions';

const DECISIONS_BY_STATUS: Partial<Record<ApplicationStatus, Decision>> = {
  awaitingPayment: 'approve',
  issued: 'approve',
  returned: 'return',
  rejected: 'reject',
};

interface DecisionSheetProps {
  review: Review;
  decision: Decision;
  onDecided(outcome: DecisionOutcome): void;
  onClose(): void;
}

export function DecisionSheet({ review, decision, onDecided, onClose }: DecisionSheetProps): ReactElement {
  const user = useSignedInUser();
  const isAssignee = useIsAssignee(review);
  const flags = useUnsentFlags(review);
  const { form, values } = useUnsentForm(
    [...getUnsentReviewKey(review), decision],
    currentValues => getDecisionFields(review, decision, currentValues),
    { ...EMPTY_COMMENT_VALUES, feeQar: review.definition.feeQar },
  );
  const mutation = useDecisionMutation(review.id, decision);
  const [assignError, setAssignError] = useState<Error | null>(null);
  const assignActions = useAssignActions(review, { onSuccess: mutation.reset, onError: setAssignError });

  // The refetch after a failure shows whether the server recorded the decision all the same.
  const isResponseLost =
    mutation.isError && review.reviewerId === user.id && DECISIONS_BY_STATUS[review.status] === decision;
  const reportDecision = useEffectEvent(() => onDecided({ decision, review }));
  useEffect(() => {
    if (isResponseLost) {
      reportDecision();
    }
  }, [isResponseLost]);

  const sendDecision = form.handleSubmit(() =>
    mutation.mutate(createDecisionRequest(review, decision, values, flags), {
      onSuccess: result =>
        onDecided({ decision, review: result, nextApplicationId: result.nextApplicationId }),
      onError: error => showFieldErrors(form, error),
    }),
  );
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
      onClose={() => mutation.isPending || onClose()}
      actions={hasConflict ? assignActions : [confirmAction]}
    >
      {hasConflict && <ConflictNotice review={review} />}
      {!hasErrorCode(error, 'invalid_fields') && <RequestError error={error} />}
      {flags.length > 0 && <FlagSummary flags={flags} isSent={decision === 'return'} />}
      <FormProvider {...form}>
        <FormFields fields={getDecisionFields(review, decision, values)} />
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
        <Text key={`${flag.target}.${flag.key}`} variant="caption" numberOfLines={4}>
          <Text variant="captionStrong">{flag.label}: </Text>
          {formatComment(flag)}
        </Text>
      ))}
    </Notice>
  );
}
