import isEqual from 'lodash/isEqual';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ReplyTemplate, useSaveReplyTemplateMutation } from '../../api/review';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { FormField } from '../../components/form/formField';
import { FormFields } from '../../components/form/FormFields';
import { getInputStyle } from '../../components/form/getInputStyle';
import { showFieldErrors } from '../../components/form/useConfiguredForm';
import { useUnsentForm } from '../../components/form/useUnsentForm';
import { getText } from '../../components/form/validation';
import { RequestError } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useUnsentInputStore } from '../../store/useUnsentInput';

import { MAX_COMMENT_LENGTH } from './comments';

const TEXT_FIELDS = [
  { key: 'textAr', language: 'ar' },
  { key: 'textEn', language: 'en' },
] as const;

interface TemplateSheetProps {
  /** Undefined for a new template. */
  template: ReplyTemplate | undefined;
  onClose(): void;
}

export function TemplateSheet({ template, onClose }: TemplateSheetProps): ReactElement {
  const { t } = useTranslation();
  const fields = TEXT_FIELDS.map<FormField>(({ key, language }) => ({
    key,
    type: 'text',
    label: t(`review.templates.${key}`),
    required: true,
    maxLength: MAX_COMMENT_LENGTH,
    inputProps: { style: getInputStyle(language) },
  }));
  const inputKey = ['replyTemplate', template?.id ?? 'new'];
  const initialValues = { textAr: template?.textAr ?? '', textEn: template?.textEn ?? '' };
  const { form, values } = useUnsentForm(inputKey, fields, initialValues);
  const { removeInputs } = useUnsentInputStore();
  const mutation = useSaveReplyTemplateMutation(template?.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function removeInputAndClose(): void {
    removeInputs(inputKey);
    onClose();
  }

  function requestClose(): void {
    if (isEqual(values, initialValues)) {
      onClose();
    } else if (!mutation.isPending) {
      setIsConfirmingDiscard(true);
    }
  }

  const saveTemplate = form.handleSubmit(() =>
    mutation.mutate(
      { textAr: getText(values, 'textAr'), textEn: getText(values, 'textEn') },
      {
        onSuccess() {
          removeInputAndClose();
          showToast(t('review.templates.saved'));
        },
        onError: error => showFieldErrors(form, error),
      },
    ),
  );

  return (
    <Sheet
      title={t(template ? 'review.templates.edit' : 'review.templates.add')}
      onClose={requestClose}
      actions={[
        {
          label: t('common.save'),
          onPress: saveTemplate,
          isBusy: mutation.isPending,
          requiresConnection: true,
        },
      ]}
    >
      <FormProvider {...form}>
        <FormFields fields={fields} />
      </FormProvider>
      <RequestError error={mutation.error} />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          action={{ label: t('common.discard'), onPress: removeInputAndClose }}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
