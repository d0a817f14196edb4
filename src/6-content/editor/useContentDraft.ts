import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import type { ContentItem, ContentKind } from '../../api/content';
import type { FormValues } from '../../api/types';
import { type Form, useConfiguredForm } from '../../components/form/useConfiguredForm';
import { getText } from '../../components/form/validation';
import type { InputKey } from '../../store/unsentInputs';
import { useStoreUnsentInput, useUnsentInputStore } from '../../store/useUnsentInput';

import { getFieldGroups, getInitialValues } from './contentForm';
import type { SelectedImage } from './ImageField';

interface ContentDraft {
  /** A retried first save reuses the id, so it creates one item. */
  id: string;
  /** The version that editing started from; undefined for a new item. */
  version: number | undefined;
  values: FormValues;
  image: SelectedImage;
}

interface ContentDraftState {
  draft: ContentDraft;
  draftKey: InputKey;
  form: Form;
  /** Whether the draft continues an interrupted edit. */
  isRestored: boolean;
  setImage(image: SelectedImage): void;
}

/** The editor's changes to `item`, or to a new item. They are stored as unsent input. */
export function useContentDraft(kind: ContentKind, item: ContentItem | undefined): ContentDraftState {
  const draftKey = [kind, item?.id ?? 'new'];
  const fields = getFieldGroups(kind).flatMap(group => group.fields);
  const { getInput } = useUnsentInputStore();
  const [restoredDraft] = useState(() => getInput<ContentDraft>(draftKey));
  const [unchangedDraft] = useState<ContentDraft>(() => ({
    id: item?.id ?? createUuid(),
    version: item?.version,
    values: getInitialValues(fields, item),
    image: { imageId: item?.imageId ?? null, imageUrl: item?.imageUrl ?? null },
  }));
  const initialDraft = restoredDraft ?? unchangedDraft;
  const form = useConfiguredForm(fields, initialDraft.values);
  const values = useWatch({ control: form.control, name: 'values' });
  const [image, setImage] = useState(initialDraft.image);
  const draft = useMemo(() => ({ ...initialDraft, values, image }), [initialDraft, values, image]);
  useStoreUnsentInput(draftKey, draft, unchangedDraft);

  // An empty or earlier end date follows the start date, since most events last one day.
  const startDate = getText(values, 'startDate');
  useEffect(() => {
    if (getText(form.getValues('values'), 'endDate') < startDate) {
      form.setValue('values.endDate', startDate, { shouldValidate: form.formState.isSubmitted });
    }
  }, [form, startDate]);

  return { draft, draftKey, form, isRestored: restoredDraft !== undefined, setImage };
}
