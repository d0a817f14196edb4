import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { RequestCard } from '../2-applications/RequestCard';
import { type Decision, useReviewQuery } from '../api/review';
import type { Review } from '../api/types';
import type { Action } from '../components/ActionBar';
import type { IconName } from '../components/Icon';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Skeleton } from '../components/Skeleton';
import { StateView } from '../components/StateView';
import { localize } from '../i18n';
import { formatAmount } from '../i18n/numbers';
import { isolateText } from '../i18n/text';
import type { AppNavigation } from '../navigation/routes';
import type { Tone } from '../theme';

import { DueChip } from './DueChip';
import { formatReviewTitle } from './reviewState';

const RESULT_ICONS: Record<Decision, { icon: IconName; tone: Tone }> = {
  approve: { icon: 'checkmark', tone: 'success' },
  return: { icon: 'arrow-undo-outline', tone: 'warning' },
  reject: { icon: 'close', tone: 'error' },
};

export interface DecisionOutcome {
  decision: Decision;
  review: Review;
  /** Null if no other application is waiting, and undefined if the decision's response was lost. */
  nextApplicationId?: string | null;
}

export function DecisionResultView({ decision, review, nextApplicationId }: DecisionOutcome): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const sentences = [describeEffect(review), ...(nextApplicationId === null ? [t('review.next.none')] : [])];
  const openReview = (applicationId: string): void => navigation.replace('ReviewDetail', { applicationId });
  const closeAction: Action = { label: t('common.done'), onPress: navigation.goBack };

  return (
    <Screen
      title={formatReviewTitle(review)}
      actions={
        nextApplicationId
          ? [
              { ...closeAction, variant: 'secondary' },
              { label: t('review.next.action'), onPress: () => openReview(nextApplicationId) },
            ]
          : [closeAction]
      }
    >
      <StateView
        {...RESULT_ICONS[decision]}
        title={t(`review.${decision}.done`)}
        message={sentences.join(' ')}
      />
      {nextApplicationId && (
        <NextApplication id={nextApplicationId} onPress={() => openReview(nextApplicationId)} />
      )}
    </Screen>
  );
}

function describeEffect({ status, feeQar }: Review): string {
  if (status === 'awaitingPayment' && feeQar !== null) {
    return t('review.effects.paymentDue', { amount: formatAmount(feeQar) });
  }
  return t(status === 'issued' ? 'review.effects.issued' : 'review.effects.notified');
}

/** Its query also prefetches the next screen. Reading an application does not assign it. */
function NextApplication({ id, onPress }: { id: string; onPress(): void }): ReactElement | null {
  const { data: review, isLoading } = useReviewQuery(id);
  if (!review && !isLoading) {
    return null;
  }
  return (
    <Section title={t('review.next.title')}>
      {review ? (
        <RequestCard
          overline={review.reference ?? ''}
          chips={<DueChip dueInDays={review.dueInDays} />}
          title={localize(review.definition, 'name')}
          detail={isolateText(review.applicant.fullName)}
          onPress={onPress}
        />
      ) : (
        <Skeleton shape="cards" itemCount={1} />
      )}
    </Section>
  );
}
