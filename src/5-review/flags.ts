import { useSyncExternalStore } from 'react';

import type { DocDef, FieldDef, Schemas } from '../api/types';
import { ObservableMap } from '../drafts/ObservableMap';
import { localize } from '../i18n';

import type { Comment } from './templates/comments';

/** A field or a document slot of the application. */
export interface ReviewItem {
  target: Schemas['FlagTarget'];
  key: string;
  label: string;
}

export interface UnsentFlag extends ReviewItem, Comment {}

const NO_FLAGS: UnsentFlag[] = [];

/** By application id. The detail screen and the document viewer edit the same flags. */
const unsentFlags = new ObservableMap<UnsentFlag[]>();

export function createReviewItem(target: ReviewItem['target'], definition: FieldDef | DocDef): ReviewItem {
  return { target, key: definition.key, label: localize(definition, 'label') };
}

export function findFlag<Flag extends Omit<ReviewItem, 'label'>>(
  flags: Flag[],
  { target, key }: ReviewItem,
): Flag | undefined {
  return flags.find(flag => flag.target === target && flag.key === key);
}

export function useUnsentFlags(applicationId: string): UnsentFlag[] {
  return useSyncExternalStore(unsentFlags.subscribe, () => unsentFlags.get(applicationId) ?? NO_FLAGS);
}

/** Replaces the flag of `item`, or removes it if `comment` is null. */
export function setUnsentFlag(applicationId: string, item: ReviewItem, comment: Comment | null): void {
  const flags = unsentFlags.get(applicationId) ?? NO_FLAGS;
  const otherFlags = flags.filter(flag => flag !== findFlag(flags, item));
  unsentFlags.set(applicationId, comment ? [...otherFlags, { ...item, ...comment }] : otherFlags);
}

export function clearUnsentFlags(applicationId: string): void {
  unsentFlags.delete(applicationId);
}

export function convertToFlagRequest({ target, key, text, templateId }: UnsentFlag): Schemas['FlagRequest'] {
  return { target, key, comment: text, templateId };
}
