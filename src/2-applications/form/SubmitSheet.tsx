import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isTransientError } from '../../api/ApiError';
import type { Application, ServiceDefinition } from '../../api/types';
import { FactCard } from '../../components/FactCard';
import { type FormData, showFieldErrors } from '../../components/form/useConfiguredForm';
import { Hint, Notice, RequestError } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSubmitDraftMutation } from '../../drafts/hooks';
import { localize } from '../../i18n';
import { formatFee } from '../../i18n/numbers';
import { isolateLeftToRight } from '../../i18n/text';
import type { AppNavigation } from '../../navigation/routes';
import { AnswerList } from '../AnswerList';

import type { Flag } from './useCorrections';

interface SubmitSheetProps {
  draftId: string;
  definition: ServiceDefinition;
  application: Application | undefined;
  onClose(): void;
}

/** The summary that the applicant confirms. */
export function SubmitSheet({ draftId, definition, application, onClose }: SubmitSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const form = useFormContext<FormData>();
  const submission = useSubmitDraftMutation();
  // The server has not compared the values that were typed last.
  const isFlagStale = ({ target, key }: Flag): boolean =>
    target === 'field' && !isEqual(form.getValues('values')[key], application?.values[key]);
  const unchangedFlags = application?.flags.filter(flag => !flag.changed && !isFlagStale(flag)) ?? [];

  // A live update can unmount this sheet before the response arrives, which would drop `mutate`'s callbacks.
  function submitDraft(): void {
    submission.mutateAsync(draftId).then(
      () => {
        navigation.popToTop();
        navigation.navigate('Confirmation', { applicationId: draftId });
      },
      error => {
        if (showFieldErrors(form, error) || hasErrorCode(error, 'version_conflict')) {
          onClose();
        }
      },
    );
  }

  return (
    <Sheet
      title={t('applications.summaryTitle')}
      onClose={onClose}
      actions={[
        {
          label: t('applications.confirmSubmit'),
          onPress: submitDraft,
          isBusy: submission.isPending,
          requiresConnection: true,
        },
      ]}
    >
      <RequestError error={submission.error} />
      {submission.isError && isTransientError(submission.error) && application?.reference ? (
        <Hint
          text={t('applications.failedReference', { reference: isolateLeftToRight(application.reference) })}
        />
      ) : null}
      {unchangedFlags.length > 0 && (
        <Notice
          tone="warning"
          title={t('applications.corrections.unchanged')}
          message={unchangedFlags.map(flag => localize(flag, 'label')).join(t('common.listSeparator'))}
        />
      )}
      <AnswerList fields={definition.fields} values={form.getValues('values')} />
      <FactCard
        facts={[
          { label: t('applications.documents'), value: String(application?.documents.length ?? 0) },
          { label: t('applications.feeIfApproved'), value: formatFee(definition.feeQar) },
        ]}
      />
      <Hint text={t('applications.declaration')} />
    </Sheet>
  );
}
