import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicationsQuery } from '../api/applications';
import { CardList } from '../components/Card';
import { Row } from '../components/Row';
import { type DraftSummary, useDeviceDrafts } from '../drafts/useDeviceDrafts';
import { localize } from '../i18n';
import { formatTimestamp } from '../i18n/dates';
import { isolateText } from '../i18n/text';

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
          title={localize(draft, 'serviceName')}
          subtitle={compact([
            draft.subject && isolateText(draft.subject),
            t('common.savedAt', { time: formatTimestamp(draft.updatedAt) }),
          ]).join('\n')}
          onPress={() => onOpen(draft.id)}
        />
      ))}
    </CardList>
  );
}
