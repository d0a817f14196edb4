import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../components/Chip';

import { getEventStatus, type Schedule } from './schedule';

/** Renders nothing for an event that has not started. */
export function EventStatusChip({ event }: { event: Schedule }): ReactElement | null {
  const { t } = useTranslation();
  const status = getEventStatus(event);
  return status === 'upcoming' ? null : (
    <ChipRow>
      <Chip label={t(`content.statuses.${status}`)} tone={status === 'running' ? 'success' : 'neutral'} />
    </ChipRow>
  );
}
