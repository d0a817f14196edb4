import { useTranslation } from 'react-i18next';

import { useOpenReviewMutation, useReassignMutation } from '../api/review';
import type { Review } from '../api/types';
import type { Action } from '../components/ActionBar';

interface AssignCallbacks {
  onSuccess?(): void;
  onError(error: Error): void;
}

/** The action that makes the signed-in reviewer the assignee of `review`. Empty once it is decided. */
export function useAssignActions(review: Review, callbacks: AssignCallbacks): Action[] {
  const { t } = useTranslation();
  const openMutation = useOpenReviewMutation();
  const reassignMutation = useReassignMutation();
  const state = { isBusy: openMutation.isPending || reassignMutation.isPending, requiresConnection: true };
  switch (review.status) {
    case 'submitted':
      return [
        { ...state, label: t('review.start'), onPress: () => openMutation.mutate(review.id, callbacks) },
      ];
    case 'underReview':
      return [
        {
          ...state,
          label: t('review.assignment.reassign'),
          onPress: () => reassignMutation.mutate(review, callbacks),
        },
      ];
    default:
      return [];
  }
}
