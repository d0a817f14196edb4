import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getNextAccountStep } from '../../0-account/useAccountSteps';
import type { ServiceDefinition } from '../../api/types';
import { LinkButton } from '../../components/Button';
import { convertFieldDef, type FormField } from '../../components/form/formField';
import { FormFields } from '../../components/form/FormFields';
import { useConfiguredForm } from '../../components/form/useConfiguredForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import type { Draft } from '../../drafts/draft';
import { useDraftServices } from '../../drafts/DraftsProvider';
import { useSaveDraftMutation } from '../../drafts/hooks';
import { localize } from '../../i18n';
import type { AppNavigation } from '../../navigation/routes';
import { useSignedInUser } from '../../store/hooks';
import { MembershipFields } from '../membership/MembershipFields';
import { StatusNotice } from '../StatusNotice';
import { WithdrawSheet } from '../WithdrawSheet';

import { ConflictSheet } from './ConflictSheet';
import { DocumentSection } from './DocumentSection';
import { FlaggedItem } from './FlaggedItem';
import { SaveIndicator } from './SaveIndicator';
import { SubmitSheet } from './SubmitSheet';
import { useAutosave } from './useAutosave';
import { useCorrections } from './useCorrections';
import type { FormSource } from './useFormSource';
import { validateDocuments } from './validateDocuments';

interface ApplicationFormProps extends FormSource {
  definition: ServiceDefinition;
  loadedDraft: Draft;
}

export function ApplicationForm({
  query,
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
  const corrections = useCorrections({ application, query });
  const isCorrecting = corrections.flags.length > 0;
  useAutosave(form, draftId);

  function getTitle(): string {
    if (!isCorrecting) {
      return localize(definition, 'name');
    }
    return corrections.remainingCount > 0
      ? t('applications.corrections.remaining', { count: corrections.remainingCount })
      : t('applications.corrections.complete');
  }

  function renderField(field: FormField, input: ReactElement): ReactElement {
    return <FlaggedItem {...corrections.getItemProps('field', field.key)}>{input}</FlaggedItem>;
  }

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
        title={getTitle()}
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
        {isCorrecting && <Text variant="heading">{localize(definition, 'name')}</Text>}
        {application && <StatusNotice application={application} />}
        {application?.status === 'draft' && application.renewedApplicationId !== null && (
          <Notice
            tone="info"
            title={t('applications.renewalTitle')}
            message={t('applications.renewalMessage')}
          />
        )}
        {definition.kind === 'membership' ? (
          <MembershipFields
            fields={fields}
            renderField={renderField}
            definition={definition}
            application={application}
          />
        ) : (
          <FormFields fields={fields} renderField={renderField} />
        )}
        {definition.requiredDocs.length > 0 && (
          <DocumentSection
            draft={loadedDraft}
            slots={definition.requiredDocs}
            documents={documents}
            corrections={corrections}
          />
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
            application={application}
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
