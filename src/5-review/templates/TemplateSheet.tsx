import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ReplyTemplate, useSaveReplyTemplateMutation } from '../../api/review';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { FormField } from '../../components/form/formField';
import { FormFields } from '../../components/form/FormFields';
import { showFieldErrors, useConfiguredForm } from '../../components/form/useConfiguredForm';
import { getText } from '../../components/form/validation';
import { RequestError } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';

import { MAX_COMMENT_LENGTH } from './comments';

const TEXT_KEYS = ['textAr', 'textEn'] as const;

interface TemplateSheetProps {
  /** Undefined for a new template. */
  template: ReplyTemplate | undefined;
  onClose(): void;
}

export function TemplateSheet({ template, onClose }: TemplateSheetProps): ReactElement {
  const { t } = useTranslation();
  const fields = TEXT_KEYS.map<FormField>(key => ({
    key,
    type: 'text',
    label: t(`review.templates.${key}`),
    required: true,
    maxLength: MAX_COMMENT_LENGTH,
    inputProps: {
      style: {
        textAlign: key === 'textAr' ? 'right' : 'left',
        writingDirection: key === 'textAr' ? 'rtl' : 'ltr',
      },
    },
  }));
  const form = useConfiguredForm(fields, { textAr: template?.textAr ?? '', textEn: template?.textEn ?? '' });
  const { isDirty } = form.formState;
  const mutation = useSaveReplyTemplateMutation(template?.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const saveTemplate = form.handleSubmit(({ values }) =>
    mutation.mutate(
      { textAr: getText(values, 'textAr'), textEn: getText(values, 'textEn') },
      {
        onSuccess() {
          onClose();
          showToast(t('review.templates.saved'));
        },
        onError: error => showFieldErrors(form, error),
      },
    ),
  );

  return (
    <Sheet
      title={t(template ? 'review.templates.edit' : 'review.templates.add')}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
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
          action={{ label: t('common.discard'), onPress: onClose }}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
