import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../api/types';
import { Chip, ChipRow } from '../components/Chip';

import { getEventStatus, type Schedule } from './schedule';

/** Renders nothing for an event that has not started. */
export function EventStatusChip({
  event,
  language,
}: {
  event: Schedule;
  language?: Language;
}): ReactElement | null {
  const { t } = useTranslation();
  const status = getEventStatus(event);
  return status === 'upcoming' ? null : (
    <ChipRow>
      <Chip
        label={t(`content.statuses.${status}`, { lng: language })}
        tone={status === 'running' ? 'success' : 'neutral'}
      />
    </ChipRow>
  );
}
