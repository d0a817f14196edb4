import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '../2-applications/RequestCard';
import { type Decision, type DecisionResult, useReviewQuery } from '../api/review';
import type { Action } from '../components/ActionBar';
import type { IconName } from '../components/Icon';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { StateView } from '../components/StateView';
import { localize } from '../i18n';
import { isolateLeftToRight, isolateText } from '../i18n/text';
import type { AppNavigation } from '../navigation/routes';
import type { Tone } from '../theme';

import { DueChip } from './DueChip';

const EMBLEMS: Record<Decision, { icon: IconName; tone: Tone }> = {
  approve: { icon: 'checkmark', tone: 'success' },
  return: { icon: 'arrow-undo-outline', tone: 'warning' },
  reject: { icon: 'close', tone: 'error' },
};

export interface DecisionResultViewProps {
  decision: Decision;
  result: DecisionResult;
}

export function DecisionResultView({ decision, result }: DecisionResultViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { nextApplicationId, reference } = result;
  const openReview = (applicationId: string): void => navigation.replace('ReviewDetail', { applicationId });
  const closeAction: Action = { label: t('common.done'), onPress: navigation.goBack };

  return (
    <Screen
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
        {...EMBLEMS[decision]}
        title={t(`review.${decision}.done`)}
        message={t(nextApplicationId ? 'review.next.notified' : 'review.next.notifiedAndFinished', {
          reference: isolateLeftToRight(reference ?? ''),
        })}
      />
      {nextApplicationId && (
        <NextRequest id={nextApplicationId} onPress={() => openReview(nextApplicationId)} />
      )}
    </Screen>
  );
}

/** Its query also prefetches the next screen. Reading an application does not assign it. */
function NextRequest({ id, onPress }: { id: string; onPress(): void }): ReactElement | undefined {
  const { t } = useTranslation();
  const { data: review } = useReviewQuery(id);
  return (
    review && (
      <Section title={t('review.next.title')}>
        <RequestCard
          overline={review.reference ?? ''}
          chips={<DueChip dueInDays={review.dueInDays} />}
          title={localize(review.definition, 'name')}
          detail={isolateText(review.applicant.fullName)}
          onPress={onPress}
        />
      </Section>
    )
  );
}
