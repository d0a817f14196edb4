import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Licence } from '../api/types';
import { Chip } from '../components/Chip';
import type { Tone } from '../theme';

const STATE_TONES: Record<Licence['state'], Tone> = {
  valid: 'success',
  expiresSoon: 'warning',
  notYetValid: 'info',
  expired: 'neutral',
  revoked: 'error',
};

export function LicenceStateChip({ licence }: { licence: Pick<Licence, 'state' | 'renewal'> }): ReactElement {
  const { t } = useTranslation();
  // The expiry of a renewed licence needs no warning.
  const state =
    licence.state === 'expiresSoon' && licence.renewal.status === 'renewed' ? 'valid' : licence.state;
  return <Chip label={t(`licences.states.${state}`)} tone={STATE_TONES[state]} />;
}
