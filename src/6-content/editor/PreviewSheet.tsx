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
  onPublished(): void;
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
  const save = useSaveContentMutation(id);
  const latest = useFetchLatestContentMutation('startsAt' in request ? 'events' : 'news', id);
  // Undefined without a conflict, and null if the item was deleted elsewhere.
  const latestItem = latest.data;
  const shownItem = latestItem ?? { ...request, imageUrl, publishedAt };
  const failure = isConflict(save.error) ? latest.error : save.error;
  const conflict = latestItem ? 'changed' : 'removed';

  function publish(): void {
    save.mutate(latestItem === undefined ? request : { ...request, version: latestItem?.version }, {
      onSuccess: onPublished,
      onError: error => isConflict(error) && latest.mutate(),
    });
  }

  const actions: Action[] = [
    latestItem
      ? { label: t('content.editor.loadLatest'), variant: 'neutral', onPress: () => onLoadLatest(latestItem) }
      : { label: t('content.editor.keepEditing'), variant: 'neutral', onPress: onClose },
    {
      label: t(latestItem ? 'content.editor.overwrite' : 'content.editor.publish'),
      isBusy: save.isPending || latest.isPending,
      requiresConnection: true,
      onPress: publish,
    },
  ];

  return (
    <Sheet title={t('content.editor.preview')} onClose={onClose} actions={actions}>
      {latestItem !== undefined && (
        <Notice
          tone="warning"
          title={t(`content.editor.${conflict}.title`)}
          message={t(`content.editor.${conflict}.message`)}
        />
      )}
      <RequestError error={failure} />
      {/* Without the article, the sheet is at its top when a message appears there. */}
      {!failure && !latest.isPending && (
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
