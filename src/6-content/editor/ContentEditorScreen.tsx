import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ContentItem, ContentKind } from '../../api/content';
import { type ContentRequest, useUploadImageMutation } from '../../api/contentEditing';
import { IconButton } from '../../components/Button';
import { FormFields } from '../../components/form/FormFields';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast';
import { UnsentInputGuard } from '../../components/UnsentInputGuard';
import { useOpenTab } from '../../components/useOpenTab';
import type { ContentFilter, ScreenProps } from '../../navigation/routes';
import { useUnsentInputStore } from '../../store/useUnsentInput';
import { getEventStatus } from '../schedule';

import { createContentRequest, getFieldGroups } from './contentForm';
import { DeleteContentSheet } from './DeleteContentSheet';
import { ImageField } from './ImageField';
import { PreviewSheet } from './PreviewSheet';
import { useContentDraft } from './useContentDraft';

export function ContentEditorScreen({ route }: ScreenProps<'ContentEditor'>): ReactElement {
  const { kind, item } = route.params;
  const [latestItem, setLatestItem] = useState<ContentItem>();
  return (
    <ContentEditor
      key={latestItem?.version}
      kind={kind}
      item={latestItem ?? item}
      onLoadLatest={setLatestItem}
    />
  );
}

interface ContentEditorProps {
  kind: ContentKind;
  /** Undefined for a new item. */
  item: ContentItem | undefined;
  onLoadLatest(item: ContentItem): void;
}

interface EditOutcome {
  action: 'published' | 'deleted';
  item: ContentItem;
}

function ContentEditor({ kind, item, onLoadLatest }: ContentEditorProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { removeInputs } = useUnsentInputStore();
  const { draft, draftKey, form, isRestored, setImage } = useContentDraft(kind, item);
  const uploadMutation = useUploadImageMutation();
  const [previewedRequest, setPreviewedRequest] = useState<ContentRequest | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [outcome, setOutcome] = useState<EditOutcome | null>(null);

  const showOutcome = useEffectEvent((shownOutcome: EditOutcome) => {
    openTab('Content', { filter: getContentFilter(shownOutcome.item) });
    showToast(t(`content.editor.${shownOutcome.action}`));
  });
  // Leaves after the render that closes the sheets and releases the discard guard.
  useEffect(() => {
    if (outcome) {
      showOutcome(outcome);
    }
  }, [outcome]);

  function finishEditing(editOutcome: EditOutcome): void {
    removeInputs(draftKey);
    setOutcome(editOutcome);
  }

  const openPreview = form.handleSubmit(({ values }) => {
    const request = createContentRequest(kind, values, draft.image.imageId);
    if ('startsAt' in request && Date.parse(request.endsAt) <= Date.parse(request.startsAt)) {
      form.setError('values.endTime', { type: 'before_start' }, { shouldFocus: true });
    } else {
      Keyboard.dismiss();
      setPreviewedRequest({ ...request, version: draft.version });
    }
  });

  return (
    <Screen
      title={t(`content.editor.${item ? 'edit' : 'create'}.${kind}`)}
      trailing={
        item && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('content.editor.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      actions={[
        {
          label: t('content.editor.preview'),
          icon: 'eye-outline',
          isDisabled: uploadMutation.isPending,
          onPress: openPreview,
        },
      ]}
    >
      {isRestored && (
        <Notice
          tone="info"
          title={t('content.editor.restored.title')}
          message={t('content.editor.restored.message')}
        />
      )}
      <ImageField image={draft.image} uploadMutation={uploadMutation} onChange={setImage} />
      <FormProvider {...form}>
        {getFieldGroups(kind).map(group => (
          <Section key={group.title} title={group.title}>
            <FormFields fields={group.fields} />
          </Section>
        ))}
      </FormProvider>
      {previewedRequest && !outcome && (
        <PreviewSheet
          id={draft.id}
          request={previewedRequest}
          imageUrl={draft.image.imageUrl}
          publishedAt={item && 'publishedAt' in item ? item.publishedAt : new Date().toISOString()}
          onPublished={publishedItem => finishEditing({ action: 'published', item: publishedItem })}
          onLoadLatest={latestItem => {
            removeInputs(draftKey);
            onLoadLatest(latestItem);
          }}
          onClose={() => setPreviewedRequest(null)}
        />
      )}
      {item && isConfirmingDeletion && !outcome && (
        <DeleteContentSheet
          kind={kind}
          item={item}
          onDeleted={() => finishEditing({ action: 'deleted', item })}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <UnsentInputGuard keyPrefix={draftKey} />
    </Screen>
  );
}

/** Returns the filter of the Content tab that lists `item`. */
function getContentFilter(item: ContentItem): ContentFilter {
  if (!('startsAt' in item)) {
    return 'news';
  }
  return getEventStatus(item) === 'ended' ? 'past' : 'upcoming';
}
