import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Review } from '../api/types';
import { STATUS_TONES } from '../components/Chip';
import { Notice } from '../components/Notice';
import { formatDate } from '../i18n/dates';
import { isolateLeftToRight, isolateText } from '../i18n/text';

import { useIsAssignee } from './reviewState';

/** What the reviewer must know before reading the answers. */
export function ReviewNotices({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const isAssignee = useIsAssignee(review);
  const { status, reviewerNote, renewedLicence, overlappingMemberships } = review;
  const overlaps = overlappingMemberships.map(({ validFrom, validTo }) =>
    t('review.overlap.period', { from: formatDate(validFrom), to: formatDate(validTo) }),
  );
  return (
    <>
      {status === 'underReview' && !isAssignee && (
        <Notice
          tone="info"
          title={t('review.assignment.assignedTo', { name: isolateText(review.reviewerName ?? '') })}
          message={t('review.assignment.reassignHint')}
        />
      )}
      {status === 'withdrawn' && (
        <Notice tone="neutral" title={t('review.withdrawn.title')} message={t('review.withdrawn.message')} />
      )}
      {overlaps.length > 0 && (
        <Notice tone="warning" title={t('review.overlap.title')} message={overlaps.join('\n')} />
      )}
      {renewedLicence && (
        <Notice
          tone="neutral"
          title={t('review.renewalOf', { number: isolateLeftToRight(renewedLicence.number) })}
          message={
            renewedLicence.validTo
              ? t('common.validUntil', { date: formatDate(renewedLicence.validTo) })
              : undefined
          }
        />
      )}
      {reviewerNote ? (
        <Notice
          tone={STATUS_TONES[status]}
          title={t('payments.reviewerNote')}
          message={isolateText(reviewerNote)}
        />
      ) : null}
    </>
  );
}
