import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Decision, useOpenReviewMutation, useReviewQuery } from '../api/review';
import type { FormValues, Review } from '../api/types';
import type { Action } from '../components/ActionBar';
import { DiscardGuard } from '../components/DiscardGuard';
import { QueryPlaceholder, type QueryState } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { showErrorToast } from '../components/toast';
import { isolateLeftToRight } from '../i18n/text';
import type { ScreenProps } from '../navigation/routes';

import { DecisionResultView, type DecisionResultViewProps } from './DecisionResultView';
import { DecisionSheet } from './DecisionSheet';
import { clearUnsentFlags, useUnsentFlags } from './flags';
import { ReviewContent } from './ReviewContent';
import { useIsAssignee } from './reviewState';
import { hasComment } from './templates/comments';
import { useAssignActions } from './useAssignActions';

const DECISION_VARIANTS = [
  ['reject', 'destructive'],
  ['return', 'secondary'],
  ['approve', 'primary'],
] as const;

export function ReviewDetailScreen({ route }: ScreenProps<'ReviewDetail'>): ReactElement {
  // The key resets the notes when a navigation changes only the parameters.
  return <ReviewLoader key={route.params.applicationId} applicationId={route.params.applicationId} />;
}

function ReviewLoader({ applicationId }: { applicationId: string }): ReactElement {
  const query = useReviewQuery(applicationId);
  const { mutate: openReview, isPending: isOpening } = useOpenReviewMutation();
  const [outcome, setOutcome] = useState<DecisionResultViewProps | null>(null);

  // Opening assigns a submitted request to this reviewer, and changes no other request.
  useEffect(() => openReview(applicationId), [applicationId, openReview]);
  useEffect(() => () => clearUnsentFlags(applicationId), [applicationId]);

  if (outcome) {
    return <DecisionResultView {...outcome} />;
  }
  return query.data ? (
    <ReviewEditor review={query.data} query={query} isOpening={isOpening} onDecided={setOutcome} />
  ) : (
    <Screen query={query}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

interface ReviewEditorProps {
  review: Review;
  query: QueryState;
  isOpening: boolean;
  onDecided(outcome: DecisionResultViewProps): void;
}

function ReviewEditor({ review, query, isOpening, onDecided }: ReviewEditorProps): ReactElement {
  const { t } = useTranslation();
  const isAssignee = useIsAssignee(review);
  const flags = useUnsentFlags(review.id);
  const assignActions = useAssignActions(review, { onError: showErrorToast });
  const [openDecision, setOpenDecision] = useState<Decision | null>(null);
  const [savedValues, setSavedValues] = useState<Partial<Record<Decision, FormValues>>>({});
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
      title={t('review.title', { reference: isolateLeftToRight(review.reference ?? '') })}
      query={query}
      actions={isAssignee || isBeingAssigned ? decisionActions : assignActions}
    >
      <ReviewContent review={review} />
      {openDecision && (
        <DecisionSheet
          review={review}
          decision={openDecision}
          savedValues={savedValues[openDecision]}
          onDecided={result => onDecided({ decision: openDecision, result })}
          onClose={values => {
            setSavedValues({ ...savedValues, [openDecision]: values });
            setOpenDecision(null);
          }}
        />
      )}
      <DiscardGuard hasUnsavedChanges={flags.length > 0 || Object.values(savedValues).some(hasComment)} />
    </Screen>
  );
}
