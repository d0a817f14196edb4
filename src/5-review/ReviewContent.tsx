import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerList } from '../2-applications/AnswerList';
import { DocumentList } from '../2-applications/DocumentList';
import { Timeline } from '../2-applications/Timeline';
import type { Review } from '../api/types';
import { CardList } from '../components/Card';
import { ChipRow, STATUS_TONES, StatusChip } from '../components/Chip';
import { Notice } from '../components/Notice';
import { Row, ValueRow } from '../components/Row';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { formatTimestamp } from '../i18n/dates';
import { formatMobile } from '../i18n/numbers';
import { isolateText } from '../i18n/text';
import { useSignedInUser } from '../store/hooks';

export function ReviewContent({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const { applicant, definition, status, reviewerNote } = review;
  return (
    <>
      <ChipRow>
        <StatusChip status={status} />
      </ChipRow>
      <Text variant="title">{localize(definition, 'name')}</Text>
      {status === 'underReview' && review.reviewerId !== user.id && (
        <Notice tone="info" title={t('review.heldBy', { name: isolateText(review.reviewerName ?? '') })} />
      )}
      {reviewerNote ? (
        <Notice
          tone={STATUS_TONES[status]}
          title={t('payments.reviewerNote')}
          message={isolateText(reviewerNote)}
        />
      ) : null}
      <CardList>
        <Row
          icon={applicant.idType === 'company' ? 'business-outline' : 'person-outline'}
          title={applicant.fullName}
          subtitle={t('review.submittedAt', { time: formatTimestamp(review.lastSubmittedAt) })}
        />
        <ValueRow label={t(`account.${applicant.idType}.idNumber`)} value={applicant.idNumber} />
        <ValueRow label={t('account.mobile')} value={formatMobile(applicant.mobile)} />
      </CardList>
      <Section title={t('review.answers')}>
        <AnswerList fields={definition.fields} values={review.values} />
      </Section>
      {review.documents.length > 0 && (
        <Section title={t('applications.documents')}>
          <DocumentList slots={definition.requiredDocs} documents={review.documents} />
        </Section>
      )}
      <Section title={t('applications.progress')}>
        <Timeline events={review.events} />
      </Section>
    </>
  );
}
