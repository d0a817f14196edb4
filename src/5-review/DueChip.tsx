import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../components/Chip';

/** `dueInDays` is negative for an overdue application, and null for a decided one. */
export function DueChip({ dueInDays }: { dueInDays: number | null }): ReactElement | null {
  const { t } = useTranslation();
  if (dueInDays === null) {
    return null;
  }
  if (dueInDays < 0) {
    return <Chip tone="error" label={t('review.due.overdue', { count: -dueInDays })} />;
  }
  if (dueInDays <= 1) {
    return <Chip tone="warning" label={t(dueInDays === 0 ? 'review.due.today' : 'review.due.tomorrow')} />;
  }
  return <Chip label={t('review.due.inDays', { count: dueInDays })} />;
}
