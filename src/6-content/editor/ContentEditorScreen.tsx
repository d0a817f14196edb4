import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { ContentItem, ContentKind } from '../../api/content';
import { type ContentRequest, useUploadImageMutation } from '../../api/contentEditing';
import { IconButton } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormFields } from '../../components/form/FormFields';
import { useConfiguredForm } from '../../components/form/useConfiguredForm';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast';
import type { ScreenProps } from '../../navigation/routes';

import { createContentRequest, getFieldGroups, getInitialValues } from './contentForm';
import { DeleteContentSheet } from './DeleteContentSheet';
import { ImageField, type SelectedImage } from './ImageField';
import { PreviewSheet } from './PreviewSheet';

export function ContentEditorScreen({ navigation, route }: ScreenProps<'ContentEditor'>): ReactElement {
  const { kind, item } = route.params;
  return (
    <ContentEditor
      key={item?.version}
      kind={kind}
      item={item}
      onLoadLatest={latestItem => navigation.setParams({ item: latestItem })}
    />
  );
}

interface ContentEditorProps {
  kind: ContentKind;
  /** The version that editing started from. Without it, the item is new. */
  item?: ContentItem;
  onLoadLatest(item: ContentItem): void;
}

function ContentEditor({ kind, item, onLoadLatest }: ContentEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = getFieldGroups(kind);
  const fields = groups.flatMap(group => group.fields);
  const form = useConfiguredForm(fields, getInitialValues(fields, item));
  const upload = useUploadImageMutation();
  // A retried first save reuses the id, so it creates one item.
  const [id] = useState(() => item?.id ?? createUuid());
  const [image, setImage] = useState<SelectedImage>({
    imageId: item?.imageId ?? null,
    imageUrl: item?.imageUrl ?? null,
  });
  const [previewedRequest, setPreviewedRequest] = useState<ContentRequest | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [outcome, setOutcome] = useState<'published' | 'deleted' | null>(null);
  const hasChanges = form.formState.isDirty || image.imageId !== (item?.imageId ?? null);

  // Leaves after the render that closes the sheets and releases the discard guard.
  useEffect(() => {
    if (outcome) {
      navigation.goBack();
      showToast(t(`content.editor.${outcome}`));
    }
  }, [navigation, outcome, t]);

  const openPreview = form.handleSubmit(({ values }) => {
    const request = createContentRequest(kind, values, image.imageId);
    if ('startsAt' in request && Date.parse(request.endsAt) <= Date.parse(request.startsAt)) {
      form.setError('values.endTime', { type: 'before_start' }, { shouldFocus: true });
    } else {
      Keyboard.dismiss();
      setPreviewedRequest({ ...request, version: item?.version });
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
          isDisabled: upload.isPending,
          onPress: openPreview,
        },
      ]}
    >
      <ImageField image={image} upload={upload} onChange={setImage} />
      <FormProvider {...form}>
        {groups.map(group => (
          <Section key={group.title} title={group.title}>
            <FormFields fields={group.fields} />
          </Section>
        ))}
      </FormProvider>
      {previewedRequest && !outcome && (
        <PreviewSheet
          id={id}
          request={previewedRequest}
          imageUrl={image.imageUrl}
          publishedAt={item && 'publishedAt' in item ? item.publishedAt : new Date().toISOString()}
          onPublished={() => setOutcome('published')}
          onLoadLatest={onLoadLatest}
          onClose={() => setPreviewedRequest(null)}
        />
      )}
      {item && isConfirmingDeletion && !outcome && (
        <DeleteContentSheet
          kind={kind}
          item={item}
          onDeleted={() => setOutcome('deleted')}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={hasChanges && !outcome} />
    </Screen>
  );
}
