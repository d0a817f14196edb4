import { t } from 'i18next';

import type { Decision, DecisionRequest } from '../api/review';
import type { FormValues, Review } from '../api/types';
import type { FormField } from '../components/form/formField';
import { getText } from '../components/form/validation';
import { formatAmount } from '../i18n/numbers';
import { normalizeNumber } from '../i18n/text';

import { convertToFlagRequest, type UnsentFlag } from './flags';
import { createCommentField, getComment } from './templates/comments';

const DECIMAL_NUMBER = /^[0-9]+(\.[0-9]+)?$/;

export function getDecisionFields(review: Review, decision: Decision, values: FormValues): FormField[] {
  const quotedFee = review.definition.feeQar;
  const typedFee = normalizeNumber(getText(values, 'feeQar'));
  const isFeeChanged = DECIMAL_NUMBER.test(typedFee) && Number(typedFee) !== Number(quotedFee);
  const noteField = createCommentField(values, {
    label: t(`review.${decision}.note`),
    hint: t(`review.${decision}.hint`),
    required: decision !== 'approve' || isFeeChanged,
  });
  const feeField: FormField = {
    key: 'feeQar',
    type: 'text',
    label: t('review.fee'),
    hint: t('review.quotedFee', { amount: formatAmount(quotedFee) }),
    invalidMessage: t('review.invalidFee'),
    required: true,
    inputProps: { inputMode: 'decimal' },
  };
  return decision === 'approve' ? [feeField, noteField] : [noteField];
}

export function createDecisionRequest(
  review: Review,
  decision: Decision,
  values: FormValues,
  flags: UnsentFlag[],
): DecisionRequest {
  const { text, templateId } = getComment(values);
  return {
    version: review.version,
    note: text,
    noteTemplateId: templateId,
    ...(decision === 'approve' && { feeQar: getText(values, 'feeQar') }),
    ...(decision === 'return' && { flags: flags.map(convertToFlagRequest) }),
  };
}
