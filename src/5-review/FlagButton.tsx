import { type ReactElement, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormValues, Review } from '../api/types';
import type { Action } from '../components/ActionBar';
import { IconButton } from '../components/Button';
import type { FormField } from '../components/form/formField';
import { FormFields } from '../components/form/FormFields';
import { useConfiguredForm } from '../components/form/useConfiguredForm';
import { Sheet } from '../components/Sheet';

import { findFlag, type ReviewItem, setUnsentFlag, useUnsentFlags } from './flags';
import { useIsAssignee } from './reviewState';
import {
  type Comment,
  convertToFormValues,
  createCommentField,
  getComment,
  hasComment,
} from './templates/comments';
import { TemplatePicker } from './templates/TemplatePicker';

/** Only the assignee has the button. An open sheet outlasts a reassignment, so that its text is not lost. */
export function FlagButton({ review, item }: { review: Review; item: ReviewItem }): ReactElement {
  const { t } = useTranslation();
  const isAssignee = useIsAssignee(review);
  const flag = findFlag(useUnsentFlags(review.id), item);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveFlag(comment: Comment | null): void {
    setUnsentFlag(review.id, item, comment);
    setIsSheetOpen(false);
  }

  return (
    <>
      {isAssignee && (
        <IconButton
          icon={flag ? 'flag' : 'flag-outline'}
          color={flag ? 'warning' : 'accent'}
          label={t(flag ? 'review.flags.editItem' : 'review.flags.addItem', { label: item.label })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <FlagSheet title={item.label} comment={flag} onSave={saveFlag} />}
    </>
  );
}

interface FlagSheetProps {
  title: string;
  comment: Comment | undefined;
  /** `comment` is null if the item has no flag any more. */
  onSave(comment: Comment | null): void;
}

/** Closing it saves the comment. */
function FlagSheet({ title, comment, onSave }: FlagSheetProps): ReactElement {
  const { t } = useTranslation();
  const getFields = (values: FormValues): FormField[] => [
    createCommentField(values, {
      label: t('review.flags.comment'),
      hint: t('review.flags.hint'),
      required: true,
    }),
  ];
  const form = useConfiguredForm(getFields, convertToFormValues(comment));
  const values = useWatch({ control: form.control, name: 'values' });
  const saveComment = form.handleSubmit(() => onSave(getComment(values)));
  const removeFlag = (): void => onSave(null);
  const removeActions: Action[] = comment
    ? [{ label: t('review.flags.remove'), variant: 'destructive', onPress: removeFlag }]
    : [];

  return (
    <Sheet
      title={title}
      onClose={() => (hasComment(values) ? saveComment() : removeFlag())}
      actions={[...removeActions, { label: t('review.flags.save'), onPress: saveComment }]}
    >
      <FormProvider {...form}>
        <FormFields fields={getFields(values)} />
        <TemplatePicker />
      </FormProvider>
    </Sheet>
  );
}
