import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicationsQuery } from '../api/applications';
import { CardList } from '../components/Card';
import { Row } from '../components/Row';
import { type DraftSummary, useDeviceDrafts } from '../drafts/useDeviceDrafts';
import { formatTimestamp } from '../i18n/dates';

import { formatApplicationTitle } from './catalogue';

export function useDraftSummaries(): DraftSummary[] {
  const serverDrafts = useApplicationsQuery('drafts').data ?? [];
  return uniqBy([...useDeviceDrafts(), ...serverDrafts], draft => draft.id);
}

interface DraftListProps {
  drafts: DraftSummary[];
  onOpen(applicationId: string): void;
}

export function DraftList({ drafts, onOpen }: DraftListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CardList>
      {drafts.map(draft => (
        <Row
          key={draft.id}
          icon="create-outline"
          title={formatApplicationTitle(draft)}
          subtitle={t('common.savedAt', { time: formatTimestamp(draft.updatedAt) })}
          onPress={() => onOpen(draft.id)}
        />
      ))}
    </CardList>
  );
}
