import type { Review, Schemas } from '../api/types';
import { useSignedInUser } from '../store/hooks';

/** Whether the signed-in reviewer can flag and decide `review`. */
export function useIsAssignee({ status, reviewerId }: Review): boolean {
  const user = useSignedInUser();
  return status === 'underReview' && reviewerId === user.id;
}

export function findDocumentChange(review: Review, docKey: string): Schemas['DocumentChange'] | undefined {
  return review.resubmission?.replacedDocuments.find(change => change.docKey === docKey);
}
