import { t } from 'i18next';

import type { Review, Schemas } from '../api/types';
import { isolateLeftToRight } from '../i18n/text';
import { useSignedInUser } from '../store/hooks';
import type { InputKey } from '../store/unsentInputs';

/** Whether the signed-in reviewer can flag and decide `review`. */
export function useIsAssignee({ status, reviewerId }: Review): boolean {
  const user = useSignedInUser();
  return status === 'underReview' && reviewerId === user.id;
}

/** The key prefix of the unsent flags and notes. */
export function getUnsentReviewKey({ id }: Review): InputKey {
  return ['review', id];
}

export function formatReviewTitle({ reference }: Review): string {
  return t('review.title', { reference: isolateLeftToRight(reference ?? '') });
}

export function findDocumentChange(review: Review, docKey: string): Schemas['DocumentChange'] | undefined {
  return review.resubmission?.replacedDocuments.find(change => change.docKey === docKey);
}
