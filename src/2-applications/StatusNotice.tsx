import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '../api/types';
import { STATUS_TONES } from '../components/Chip';
import { Notice } from '../components/Notice';
import { isolateText } from '../i18n/text';

import { CorrectionNotice } from './CorrectionNotice';
import { describeExpectedDecision } from './describeProgress';

/** What the status means for the applicant, with the reviewer's note. */
export function StatusNotice({ application }: { application: Application }): ReactElement | null {
  const { t } = useTranslation();
  const { status, reviewerNote, expectedDecisionDate } = application;
  const tone = STATUS_TONES[status];
  switch (status) {
    case 'draft':
    case 'withdrawn':
      return null;
    case 'submitted':
    case 'underReview':
      return (
        <Notice
          tone={tone}
          title={describeExpectedDecision(expectedDecisionDate)}
          message={t('applications.outcomeChannels')}
        />
      );
    case 'returned':
      return <CorrectionNotice application={application} />;
    default:
      return (
        <Notice
          tone={tone}
          title={t(`applications.notices.${status}`)}
          message={reviewerNote ? isolateText(reviewerNote) : undefined}
        />
      );
  }
}
