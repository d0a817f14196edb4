import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Decision, useOpenReviewMutation, useReviewQuery } from '../api/review';
import type { Review } from '../api/types';
import type { Action } from '../components/ActionBar';
import { QueryPlaceholder, type QueryState } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { showErrorToast } from '../components/toast';
import { UnsentInputGuard } from '../components/UnsentInputGuard';
import type { ScreenProps } from '../navigation/routes';
import { useUnsentInputStore } from '../store/useUnsentInput';

import { type DecisionOutcome, DecisionResultView } from './DecisionResultView';
import { DecisionSheet } from './DecisionSheet';
import { ReviewContent } from './ReviewContent';
import { formatReviewTitle, getUnsentReviewKey, useIsAssignee } from './reviewState';
import { useAssignActions } from './useAssignActions';

const DECISION_VARIANTS = [
  ['reject', 'destructive'],
  ['return', 'secondary'],
  ['approve', 'primary'],
] as const;

export function ReviewDetailScreen({ route }: ScreenProps<'ReviewDetail'>): ReactElement {
  // The key resets the state when a navigation changes only the parameters.
  return <ReviewLoader key={route.params.applicationId} applicationId={route.params.applicationId} />;
}

function ReviewLoader({ applicationId }: { applicationId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useReviewQuery(applicationId);
  const { mutate: openReview, isPending: isOpening } = useOpenReviewMutation();
  const [outcome, setOutcome] = useState<DecisionOutcome | null>(null);

  // Assigns the application to this reviewer, unless it has an assignee or is decided.
  useEffect(() => openReview(applicationId), [applicationId, openReview]);

  if (outcome) {
    return <DecisionResultView {...outcome} />;
  }
  return query.data ? (
    <ReviewEditor review={query.data} query={query} isOpening={isOpening} onDecided={setOutcome} />
  ) : (
    <Screen title={t('review.loadingTitle')} query={query}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

interface ReviewEditorProps {
  review: Review;
  query: QueryState;
  isOpening: boolean;
  onDecided(outcome: DecisionOutcome): void;
}

function ReviewEditor({ review, query, isOpening, onDecided }: ReviewEditorProps): ReactElement {
  const { t } = useTranslation();
  const isAssignee = useIsAssignee(review);
  const { removeInputs } = useUnsentInputStore();
  const assignActions = useAssignActions(review, { onError: showErrorToast });
  const [openDecision, setOpenDecision] = useState<Decision | null>(null);
  const isBeingAssigned = isOpening && review.status === 'submitted';

  const decisionActions = DECISION_VARIANTS.map<Action>(([decision, variant]) => ({
    label: t(`review.${decision}.action`),
    variant,
    isDisabled: isBeingAssigned,
    requiresConnection: true,
    onPress: () => setOpenDecision(decision),
  }));

  return (
    <Screen
      title={formatReviewTitle(review)}
      query={query}
      actions={isAssignee || isBeingAssigned ? decisionActions : assignActions}
    >
      <ReviewContent review={review} />
      {openDecision && (
        <DecisionSheet
          review={review}
          decision={openDecision}
          onDecided={outcome => {
            removeInputs(getUnsentReviewKey(review));
            onDecided(outcome);
          }}
          onClose={() => setOpenDecision(null)}
        />
      )}
      <UnsentInputGuard keyPrefix={getUnsentReviewKey(review)} />
    </Screen>
  );
}
