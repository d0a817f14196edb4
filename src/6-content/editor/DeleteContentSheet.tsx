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
  const deletion = useDeleteContentMutation(kind, item.id);
  return (
    <ConfirmSheet
      title={t(`content.editor.deleteTitle.${kind}`)}
      message={t('content.editor.deleteMessage', { title: isolateText(localize(item, 'title')) })}
      action={{
        label: t('content.editor.delete'),
        isBusy: deletion.isPending,
        requiresConnection: true,
        onPress: () => deletion.mutate(item.version, { onSuccess: onDeleted }),
      }}
      error={deletion.error}
      onClose={onClose}
    />
  );
}
