import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import type { FormValues, Review } from '../api/types';
import type { Action } from '../components/ActionBar';
import type { FormField } from '../components/form/formField';
import { FormFields } from '../components/form/FormFields';
import { useUnsentForm } from '../components/form/useUnsentForm';
import { Sheet } from '../components/Sheet';
import { useUnsentInputStore } from '../store/useUnsentInput';

import { getUnsentFlagKey, type ReviewItem } from './flags';
import { createCommentField, EMPTY_COMMENT_VALUES, hasComment } from './templates/comments';
import { TemplatePicker } from './templates/TemplatePicker';

interface FlagSheetProps {
  review: Review;
  item: ReviewItem;
  isRemovable: boolean;
  onClose(): void;
}

/** Stores the comment on each change. It stays open while the comment is invalid. */
export function FlagSheet({ review, item, isRemovable, onClose }: FlagSheetProps): ReactElement {
  const inputKey = getUnsentFlagKey(review, item);
  const { removeInputs } = useUnsentInputStore();
  const { form, values } = useUnsentForm(inputKey, getFlagFields, EMPTY_COMMENT_VALUES);
  const closeIfValid = form.handleSubmit(onClose);

  function removeFlag(): void {
    removeInputs(inputKey);
    onClose();
  }

  const removeAction: Action = {
    label: t('review.flags.remove'),
    variant: 'destructive',
    onPress: removeFlag,
  };
  const saveAction: Action = { label: t('review.flags.save'), onPress: closeIfValid };
  return (
    <Sheet
      title={item.label}
      onClose={() => (hasComment(values) ? closeIfValid() : removeFlag())}
      actions={isRemovable ? [removeAction, saveAction] : [saveAction]}
    >
      <FormProvider {...form}>
        <FormFields fields={getFlagFields(values)} />
        <TemplatePicker />
      </FormProvider>
    </Sheet>
  );
}

function getFlagFields(values: FormValues): FormField[] {
  return [
    createCommentField(values, {
      label: t('review.flags.comment'),
      hint: t('review.flags.hint'),
      required: true,
    }),
  ];
}
