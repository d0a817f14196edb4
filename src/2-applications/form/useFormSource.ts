import { useCallback, useEffect, useState } from 'react';

import { useApplicationQuery } from '../../api/applications';
import { useCatalogueQuery } from '../../api/catalogue';
import type { Application, FormValues, ServiceDefinition, User } from '../../api/types';
import type { QueryState } from '../../components/QueryView';
import { showErrorToast } from '../../components/toast';
import { copyApplication, createDraft, type Draft, isEditable } from '../../drafts/draft';
import { useDraftServices } from '../../drafts/DraftsProvider';
import { useDraftSelector } from '../../drafts/hooks';
import type { RootRoutes } from '../../navigation/routes';
import { useSignedInUser } from '../../store/hooks';

export interface FormSource {
  /** The query whose loading and error states stand in for the form. */
  query: QueryState;
  /** Undefined while the draft exists only on this device. */
  application: Application | undefined;
  definition: ServiceDefinition | undefined;
  /** The draft as it was when its values were last loaded. The form remounts when this changes. */
  loadedDraft: Draft | undefined;
  /** Replaces the device's values with the server's. */
  loadApplication(application: Application): void;
}

/** Chooses the form's values: the device's draft, a newer version from the server, or a new draft. */
export function useFormSource({ applicationId, serviceId }: RootRoutes['ApplicationForm']): FormSource {
  const user = useSignedInUser();
  const { store } = useDraftServices();
  const [loadedDraft, setLoadedDraft] = useState(() => store.drafts.get(applicationId));
  const isOnServer = useDraftSelector(applicationId, draft =>
    draft ? draft.baseVersion !== null : !serviceId,
  );
  const applicationQuery = useApplicationQuery(applicationId, { enabled: isOnServer });
  const catalogueQuery = useCatalogueQuery();
  const application = applicationQuery.data;
  const service = catalogueQuery.data?.services.find(
    ({ id }) => id === (serviceId ?? loadedDraft?.serviceId),
  );

  const loadApplication = useCallback(
    (latest: Application) => {
      const draft = copyApplication(latest, store.drafts.get(latest.id)?.attachments);
      store.saveDraft(draft).catch(showErrorToast);
      setLoadedDraft(draft);
    },
    [store],
  );

  useEffect(() => {
    const draft = store.drafts.get(applicationId);
    if (application) {
      if (isEditable(application) && (!draft || isSuperseded(draft, application))) {
        loadApplication(application);
      }
    } else if (!draft && service) {
      const newDraft = createDraft(applicationId, service.id, getPrefilledValues(service, user));
      store.openDraft(newDraft);
      setLoadedDraft(newDraft);
    }
  }, [application, applicationId, loadApplication, service, store, user]);

  return {
    query: isOnServer ? applicationQuery : catalogueQuery,
    application,
    definition: application?.definition ?? service,
    loadedDraft,
    loadApplication,
  };
}

function isSuperseded(draft: Draft, application: Application): boolean {
  return !draft.hasUnsentValues && draft.baseVersion !== null && application.version > draft.baseVersion;
}

/** A company's name and registration number do not fit a field that asks for a person. */
function getPrefilledValues(definition: ServiceDefinition, user: User): FormValues {
  const prefilledFields = user.idType === 'personal' ? definition.fields : [];
  const profileValues = Object.fromEntries(
    prefilledFields.flatMap(({ key, prefill }) => (prefill ? [[key, user[prefill]]] : [])),
  );
  return definition.kind === 'membership' ? { ...profileValues, membership_type: 'new' } : profileValues;
}
