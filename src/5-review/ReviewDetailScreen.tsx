import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionSheet } from './DecisionSheet';
import { ReviewContent } from './ReviewContent';
import { type Decision, useOpenReviewMutation, useReviewQuery } from '../api/review';
import type { Review } from '../api/types';
import type { Action } from '../components/ActionBar';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { showErrorToast, showToast } from '../components/toast';
import { isolateLeftToRight } from '../i18n/text';
import type { ScreenProps } from '../navigation/routes';
import { useSignedInUser } from '../store/hooks';

const DECISION_VARIANTS = [
  ['reject', 'destructive'],
  ['return', 'secondary'],
  ['approve', 'primary'],
] as const;

export function ReviewDetailScreen({ navigation, route }: ScreenProps<'ReviewDetail'>): ReactElement {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const user = useSignedInUser();
  const query = useReviewQuery(applicationId);
  const { mutate: openReview, isPending: isOpening } = useOpenReviewMutation();
  const [openDecision, setOpenDecision] = useState<Decision | null>(null);
  const review = query.data;

  // Opening assigns a submitted request to this reviewer, and changes no other request.
  useEffect(() => openReview(applicationId), [applicationId, openReview]);

  function getActions({ status, reviewerId }: Review): Action[] {
    if (status === 'submitted') {
      const startReview = (): void => openReview(applicationId, { onError: showErrorToast });
      return [
        { label: t('review.start'), onPress: startReview, isBusy: isOpening, requiresConnection: true },
      ];
    }
    if (status !== 'underReview' || reviewerId !== user.id) {
      return [];
    }
    return DECISION_VARIANTS.map(([decision, variant]) => ({
      label: t(`review.${decision}.action`),
      variant,
      requiresConnection: true,
      onPress: () => setOpenDecision(decision),
    }));
  }

  function finishDecision(decision: Decision): void {
    setOpenDecision(null);
    showToast(t(`review.${decision}.done`));
    navigation.goBack();
  }

  return (
    <Screen
      title={review && t('review.title', { reference: isolateLeftToRight(review.reference ?? '') })}
      query={query}
      actions={review && getActions(review)}
    >
      <QueryView query={query}>{data => <ReviewContent review={data} />}</QueryView>
      {review && openDecision && (
        <DecisionSheet
          review={review}
          decision={openDecision}
          onDecided={() => finishDecision(openDecision)}
          onClose={() => setOpenDecision(null)}
        />
      )}
    </Screen>
  );
}
