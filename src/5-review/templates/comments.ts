import { t } from 'i18next';

import { useReplyTemplatesQuery } from '../../api/review';
import type { FormValues } from '../../api/types';
import type { FormField } from '../../components/form/formField';
import { getText } from '../../components/form/validation';
import { localize } from '../../i18n';
import { isolateText } from '../../i18n/text';

export const MAX_COMMENT_LENGTH = 2000;
export const EMPTY_COMMENT_VALUES: FormValues = { templateId: '', note: '' };

/** A decision's note or a flag's comment: a reply template, typed text, or both. */
export interface Comment {
  templateId: string | null;
  text: string;
}

export function getComment(values: FormValues): Comment {
  return { templateId: getText(values, 'templateId') || null, text: getText(values, 'note') };
}

export function hasComment(values: FormValues): boolean {
  const { templateId, text } = getComment(values);
  return templateId !== null || text !== '';
}

/** A selected template satisfies `required`. */
export function createCommentField(
  values: FormValues,
  field: Pick<FormField, 'label' | 'hint' | 'required'>,
): FormField {
  return {
    ...field,
    key: 'note',
    type: 'text',
    required: field.required && getComment(values).templateId === null,
    maxLength: MAX_COMMENT_LENGTH,
  };
}

/** Returns a function that composes a comment as the server does, in the reviewer's language. */
export function useFormatComment(): (comment: Comment) => string {
  const { data: templates } = useReplyTemplatesQuery();
  return ({ templateId, text }) => {
    const template = templates?.find(({ id }) => id === templateId);
    const templateText = template ? localize(template, 'text') : t('review.templates.missing');
    return [templateId && templateText, text && isolateText(text)].filter(Boolean).join('\n');
  };
}
