import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '../2-applications/RequestCard';
import type { QueueItem } from '../api/review';
import { Chip, StatusChip } from '../components/Chip';
import { localize } from '../i18n';
import { formatTimestamp } from '../i18n/dates';
import { isolateText } from '../i18n/text';
import { useSignedInUser } from '../store/hooks';

import { DueChip } from './DueChip';

export function QueueCard({ item, onPress }: { item: QueueItem; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const { status, reviewerId, reviewerName, memberName } = item;
  const isDecided = status !== 'submitted' && status !== 'underReview';
  const isAssignedToUser = reviewerId === user.id;
  const time = formatTimestamp((isDecided ? item.decidedAt : item.submittedAt) ?? item.updatedAt);
  const detailLines = [`${isolateText(item.applicantName)} · ${upperFirst(time)}`];
  if (reviewerName && !isAssignedToUser) {
    detailLines.push(
      t(isDecided ? 'review.queue.decidedBy' : 'review.queue.assignedTo', {
        name: isolateText(reviewerName),
      }),
    );
  }

  return (
    <RequestCard
      overline={item.reference ?? ''}
      chips={
        isDecided ? (
          <StatusChip status={status} />
        ) : (
          <>
            {isAssignedToUser && <Chip tone="info" label={t('review.queue.assignedToYou')} />}
            <DueChip dueInDays={item.dueInDays} />
          </>
        )
      }
      title={localize(item, 'serviceName')}
      subject={memberName}
      detail={detailLines.join('\n')}
      onPress={onPress}
    />
  );
}
