import type { DocDef, FieldDef, FormValues, Review, Schemas } from '../api/types';
import { localize } from '../i18n';
import type { InputKey } from '../store/unsentInputs';
import { useUnsentInputSelector, useUnsentInputStore } from '../store/useUnsentInput';

import { getUnsentReviewKey } from './reviewState';
import { type Comment, getComment, hasComment } from './templates/comments';

/** A field or a document slot of the application. */
export interface ReviewItem {
  target: Schemas['FlagTarget'];
  key: string;
  label: string;
}

export interface UnsentFlag extends ReviewItem, Comment {}

export function createReviewItem(target: ReviewItem['target'], definition: FieldDef | DocDef): ReviewItem {
  return { target, key: definition.key, label: localize(definition, 'label') };
}

export function findFlag<Flag extends Omit<ReviewItem, 'label'>>(
  flags: Flag[],
  { target, key }: ReviewItem,
): Flag | undefined {
  return flags.find(flag => flag.target === target && flag.key === key);
}

export function getUnsentFlagKey(review: Review, { target, key }: ReviewItem): InputKey {
  return [...getUnsentReviewKey(review), target, key];
}

export function useUnsentFlag(review: Review, item: ReviewItem): UnsentFlag | undefined {
  const values = useUnsentInputSelector(store => store.getInput<FormValues>(getUnsentFlagKey(review, item)));
  return createUnsentFlag(item, values);
}

/** Returns the flags in form order. Unlike `useUnsentFlag`, it does not subscribe to changes. */
export function useUnsentFlags(review: Review): UnsentFlag[] {
  const { getInput } = useUnsentInputStore();
  const items = [
    ...review.definition.fields.map(field => createReviewItem('field', field)),
    ...review.definition.requiredDocs.map(slot => createReviewItem('document', slot)),
  ];
  return items.flatMap(item => createUnsentFlag(item, getInput(getUnsentFlagKey(review, item))) ?? []);
}

function createUnsentFlag(item: ReviewItem, values: FormValues | undefined): UnsentFlag | undefined {
  return values && hasComment(values) ? { ...item, ...getComment(values) } : undefined;
}

export function convertToFlagRequest({ target, key, text, templateId }: UnsentFlag): Schemas['FlagRequest'] {
  return { target, key, comment: text, templateId };
}
