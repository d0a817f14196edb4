import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import type { ContentItem } from '../../api/content';
import {
  type ContentRequest,
  useFetchLatestContentMutation,
  useSaveContentMutation,
} from '../../api/contentEditing';
import type { Language } from '../../api/types';
import type { Action } from '../../components/ActionBar';
import { Notice, RequestError } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { getLanguage } from '../../i18n';
import { LANGUAGE_OPTIONS } from '../../i18n/languageOptions';
import { EventArticle, NewsArticle } from '../articles';

interface PreviewSheetProps {
  id: string;
  request: ContentRequest;
  imageUrl: string | null;
  publishedAt: string;
  onPublished(item: ContentItem): void;
  onLoadLatest(item: ContentItem): void;
  onClose(): void;
}

/** Shows the item as readers will see it, and publishes it. After a conflict it shows the stored version. */
export function PreviewSheet({
  id,
  request,
  imageUrl,
  publishedAt,
  onPublished,
  onLoadLatest,
  onClose,
}: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useState<Language>(getLanguage());
  const saveMutation = useSaveContentMutation(id);
  const fetchMutation = useFetchLatestContentMutation('startsAt' in request ? 'events' : 'news', id);
  // Undefined without a conflict, and null if the item was deleted elsewhere.
  const latestItem = fetchMutation.data;
  const shownItem = latestItem ?? { ...request, imageUrl, publishedAt };
  const shownError = isConflict(saveMutation.error) ? fetchMutation.error : saveMutation.error;
  const conflictKind = latestItem ? 'changed' : 'removed';

  function publishItem(): void {
    saveMutation.mutate(latestItem === undefined ? request : { ...request, version: latestItem?.version }, {
      onSuccess: onPublished,
      onError: error => isConflict(error) && fetchMutation.mutate(),
    });
  }

  // Unmounting the sheet during a save would drop its `onSuccess` callback.
  function closeIfIdle(): void {
    if (!saveMutation.isPending) {
      onClose();
    }
  }

  const actions: Action[] = [
    latestItem
      ? { label: t('content.editor.loadLatest'), variant: 'neutral', onPress: () => onLoadLatest(latestItem) }
      : { label: t('content.editor.keepEditing'), variant: 'neutral', onPress: closeIfIdle },
    {
      label: t(latestItem ? 'content.editor.overwrite' : 'content.editor.publish'),
      isBusy: saveMutation.isPending || fetchMutation.isPending,
      requiresConnection: true,
      onPress: publishItem,
    },
  ];

  return (
    <Sheet title={t('content.editor.preview')} onClose={closeIfIdle} actions={actions}>
      {latestItem !== undefined && (
        <Notice
          tone="warning"
          title={t(`content.editor.${conflictKind}.title`)}
          message={t(`content.editor.${conflictKind}.message`)}
        />
      )}
      <RequestError error={shownError} />
      {/* Without the article, the sheet is at its top when a message appears there. */}
      {!shownError && !fetchMutation.isPending && (
        <>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            selectedKey={language}
            onSelect={key => setLanguage(key)}
          />
          {'startsAt' in shownItem ? (
            <EventArticle item={shownItem} language={language} />
          ) : (
            <NewsArticle item={shownItem} language={language} />
          )}
        </>
      )}
    </Sheet>
  );
}

function isConflict(error: unknown): boolean {
  return hasErrorCode(error, 'version_conflict', 'not_found');
}
