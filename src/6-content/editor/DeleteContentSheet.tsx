import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentItem, ContentKind } from '../../api/content';
import { useDeleteContentMutation } from '../../api/contentEditing';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { localize } from '../../i18n';
import { isolateText } from '../../i18n/text';

interface DeleteContentSheetProps {
  kind: ContentKind;
  item: ContentItem;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteContentSheet({
  kind,
  item,
  onDeleted,
  onClose,
}: DeleteContentSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useDeleteContentMutation(kind, item.id);
  return (
    <ConfirmSheet
      title={t(`content.editor.deleteTitle.${kind}`)}
      message={t('content.editor.deleteMessage', { title: isolateText(localize(item, 'title')) })}
      action={{
        label: t('content.editor.delete'),
        isBusy: mutation.isPending,
        requiresConnection: true,
        onPress: () => mutation.mutate(item.version, { onSuccess: onDeleted }),
      }}
      error={mutation.error}
      onClose={() => mutation.isPending || onClose()}
    />
  );
}
