import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline } from '../2-applications/Timeline';
import type { Review } from '../api/types';
import { CardList } from '../components/Card';
import { ChipRow, StatusChip } from '../components/Chip';
import { Row, ValueRow } from '../components/Row';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { formatTimestamp } from '../i18n/dates';
import { formatFee, formatMobile } from '../i18n/numbers';
import { isolateText } from '../i18n/text';

import { DueChip } from './DueChip';
import { ReviewAnswerList, ReviewDocumentList } from './ReviewItemLists';
import { ReviewNotices } from './ReviewNotices';

export function ReviewContent({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { applicant, definition, resubmission, reassignments } = review;
  const time = formatTimestamp(review.lastSubmittedAt);
  const changeCount =
    resubmission && resubmission.changedValues.length + resubmission.replacedDocuments.length;
  return (
    <>
      <ChipRow>
        <StatusChip status={review.status} />
        <DueChip dueInDays={review.dueInDays} />
      </ChipRow>
      <Text variant="title">{localize(definition, 'name')}</Text>
      <ReviewNotices review={review} />
      <CardList>
        <Row
          icon={applicant.idType === 'company' ? 'business-outline' : 'person-outline'}
          title={applicant.fullName}
          subtitle={
            changeCount === null
              ? t('review.submittedAt', { time })
              : `${t('review.resubmittedAt', { time })} · ${t('review.changes.count', { count: changeCount })}`
          }
        />
        <ValueRow label={t(`account.${applicant.idType}.idNumber`)} value={applicant.idNumber} />
        <ValueRow label={t('account.mobile')} value={formatMobile(applicant.mobile)} />
        {review.feeQar !== null && (
          <ValueRow label={t('review.approvedFee')} value={formatFee(review.feeQar)} />
        )}
      </CardList>
      <Section title={t('review.answers')}>
        <ReviewAnswerList review={review} />
      </Section>
      {definition.requiredDocs.length > 0 && (
        <Section title={t('applications.documents')}>
          <ReviewDocumentList review={review} />
        </Section>
      )}
      <Section title={t('applications.progress')}>
        <Timeline events={review.events} />
        {reassignments.length > 0 && (
          <CardList>
            {reassignments.map(({ at, fromReviewerName, toReviewerName }) => (
              <Row
                key={at}
                icon="swap-horizontal"
                tone="neutral"
                title={t('review.assignment.record', {
                  from: isolateText(fromReviewerName),
                  to: isolateText(toReviewerName),
                })}
                subtitle={upperFirst(formatTimestamp(at))}
              />
            ))}
          </CardList>
        )}
      </Section>
    </>
  );
}
