import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { useApplicationQuery } from '../../api/applications';
import type { Application, FormValues } from '../../api/types';
import { QueryPlaceholder } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDraftServices } from '../../drafts/DraftsProvider';
import { useSynchronizationError } from '../../drafts/hooks';
import { AnswerList } from '../AnswerList';
import { listChangedFields } from '../answers';

interface ConflictSheetProps {
  draftId: string;
  onLoadApplication(application: Application): void;
}

/** Opens when a save finds that another device has changed the request. The user chooses the version. */
export function ConflictSheet(props: ConflictSheetProps): ReactElement | null {
  const error = useSynchronizationError(props.draftId);
  return hasErrorCode(error, 'version_conflict') ? <VersionChooser {...props} /> : null;
}

function VersionChooser({ draftId, onLoadApplication }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { store, synchronizer } = useDraftServices();
  const query = useApplicationQuery(draftId);
  const draft = store.drafts.get(draftId);
  // The cached application may still be the version that the draft builds on.
  const latest = query.data && query.data.version > (draft?.baseVersion ?? 0) ? query.data : undefined;
  const closeSheet = (): void => synchronizer.errors.delete(draftId);

  if (!draft || !latest) {
    return (
      <Sheet title={t('applications.conflictTitle')} onClose={closeSheet}>
        <QueryPlaceholder query={query} skeleton="detail" />
      </Sheet>
    );
  }

  function loadOtherVersion(application: Application): void {
    closeSheet();
    onLoadApplication(application);
  }

  return (
    <Sheet
      title={t('applications.conflictTitle')}
      onClose={closeSheet}
      actions={[
        {
          label: t('applications.useOtherVersion'),
          variant: 'secondary',
          onPress: () => loadOtherVersion(latest),
        },
        {
          label: t('applications.keepThisVersion'),
          onPress: () => synchronizer.overwriteVersion(draftId, latest.version),
        },
      ]}
    >
      <Text color="textSecondary">{t('applications.conflictMessage')}</Text>
      <Differences application={latest} deviceValues={draft.values} />
    </Sheet>
  );
}

function Differences({
  application,
  deviceValues,
}: {
  application: Application;
  deviceValues: FormValues;
}): ReactElement | null {
  const { t } = useTranslation();
  const fields = listChangedFields(application, deviceValues);
  return fields.length === 0 ? null : (
    <>
      <Text variant="label">{t('applications.thisVersion')}</Text>
      <AnswerList fields={fields} values={deviceValues} />
      <Text variant="label">{t('applications.otherVersion')}</Text>
      <AnswerList fields={fields} values={application.values} />
    </>
  );
}
