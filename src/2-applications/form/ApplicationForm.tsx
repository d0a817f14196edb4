import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getNextAccountStep } from '../../0-account/useAccountSteps';
import type { ServiceDefinition } from '../../api/types';
import { LinkButton } from '../../components/Button';
import { convertFieldDef } from '../../components/form/formField';
import { FormFields } from '../../components/form/FormFields';
import { useConfiguredForm } from '../../components/form/useConfiguredForm';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast';
import type { Draft } from '../../drafts/draft';
import { useDraftServices } from '../../drafts/DraftsProvider';
import { useSaveDraftMutation } from '../../drafts/hooks';
import { localize } from '../../i18n';
import type { AppNavigation } from '../../navigation/routes';
import { useSignedInUser } from '../../store/hooks';
import { StatusNotice } from '../StatusNotice';
import { WithdrawSheet } from '../WithdrawSheet';
import { ConflictSheet } from './ConflictSheet';
import { DocumentSlot } from './DocumentSlot';
import { SaveIndicator } from './SaveIndicator';
import { SubmitSheet } from './SubmitSheet';
import { useAutosave } from './useAutosave';
import type { FormSource } from './useFormSource';
import { validateDocuments } from './validateDocuments';

interface ApplicationFormProps extends FormSource {
  definition: ServiceDefinition;
  loadedDraft: Draft;
}

export function ApplicationForm({
  application,
  definition,
  loadedDraft,
  loadApplication,
}: ApplicationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const user = useSignedInUser();
  const { store } = useDraftServices();
  const draftId = loadedDraft.id;
  const documents = application?.documents ?? [];
  const fields = useMemo(() => definition.fields.map(convertFieldDef), [definition]);
  const form = useConfiguredForm(fields, loadedDraft.values, () =>
    validateDocuments(definition.requiredDocs, documents, store.drafts.get(draftId)),
  );
  const saving = useSaveDraftMutation(draftId);
  const [openSheet, setOpenSheet] = useState<'submit' | 'withdraw' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useAutosave(form, draftId);

  function saveDraft(): void {
    saving.mutate(undefined, {
      onSuccess: isOnServer =>
        showToast(t(isOnServer ? 'applications.draftSaved' : 'applications.savedOnDevice')),
      onError: () => showToast(t('applications.deviceSaveFailed'), 'error'),
    });
  }

  const reviewSubmission = form.handleSubmit(() => {
    Keyboard.dismiss();
    const accountStep = getNextAccountStep(user);
    if (accountStep) {
      navigation.navigate(accountStep);
    } else {
      setOpenSheet('submit');
    }
  });

  return (
    <FormProvider {...form}>
      <Screen
        title={localize(definition, 'name')}
        trailing={<SaveIndicator draftId={draftId} />}
        actions={[
          {
            label: t('applications.saveDraft'),
            variant: 'secondary',
            onPress: saveDraft,
            isBusy: saving.isPending,
          },
          { label: t('applications.submit'), onPress: reviewSubmission, requiresConnection: true },
        ]}
      >
        {application && <StatusNotice application={application} />}
        <FormFields fields={fields} />
        {definition.requiredDocs.length > 0 && (
          <Section title={t('applications.documents')}>
            {definition.requiredDocs.map(slot => (
              <DocumentSlot
                key={slot.key}
                draftId={draftId}
                definition={slot}
                uploaded={documents.find(({ docKey }) => docKey === slot.key)}
              />
            ))}
          </Section>
        )}
        {application?.status !== 'returned' && (
          <LinkButton
            label={t('applications.withdrawDraft')}
            color="error"
            onPress={() => setOpenSheet('withdraw')}
          />
        )}

        {openSheet === 'submit' && (
          <SubmitSheet
            draftId={draftId}
            definition={definition}
            documentCount={documents.length}
            onClose={closeSheet}
          />
        )}
        {openSheet === 'withdraw' && (
          <WithdrawSheet
            applicationId={draftId}
            version={application?.version}
            onWithdrawn={navigation.goBack}
            onClose={closeSheet}
          />
        )}
        {openSheet === null && <ConflictSheet draftId={draftId} onLoadApplication={loadApplication} />}
      </Screen>
    </FormProvider>
  );
}
