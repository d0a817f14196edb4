import { useMutation, useQueryClient } from '@tanstack/react-query';

import { BYTES_PER_MB } from '../i18n/numbers';
import type { FileSource } from '../platform/adapters';
import { useAdapters } from '../platform/AdaptersContext';

import { type ApiClient, useApiClient } from './ApiClient';
import { ApiError, hasErrorCode } from './ApiError';
import { CONTENT_KEY, type ContentItem, type ContentKind, fetchEvent, fetchNewsItem } from './content';
import type { Mutation } from './queries';
import type { Schemas } from './types';

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png'];
const MAX_IMAGE_BYTES = 10 * BYTES_PER_MB;

export type ContentRequest = Schemas['NewsRequest'] | Schemas['EventRequest'];

export function useSaveContentMutation(id: string): Mutation<ContentItem, ContentRequest> {
  const api = useApiClient();
  return useContentMutation<ContentItem, ContentRequest>(body =>
    'startsAt' in body
      ? api.request('put', '/events/{event_id}', { path: { event_id: id }, body })
      : api.request('put', '/news/{news_id}', { path: { news_id: id }, body }),
  );
}

/** Its variable is the version that the editor saw. */
export function useDeleteContentMutation(kind: ContentKind, id: string): Mutation<void, number> {
  const api = useApiClient();
  return useContentMutation(version =>
    kind === 'events'
      ? api.request('delete', '/events/{event_id}', { path: { event_id: id }, query: { version } })
      : api.request('delete', '/news/{news_id}', { path: { news_id: id }, query: { version } }),
  );
}

/** Resolves to the stored item, or to null if it was deleted. */
export function useFetchLatestContentMutation(kind: ContentKind, id: string): Mutation<ContentItem | null> {
  const api = useApiClient();
  return useMutation({ mutationFn: () => fetchLatestItem(api, kind, id) });
}

export function useUploadImageMutation(): Mutation<
  Schemas['ImageResponse'] | 'cancelled' | 'denied',
  FileSource
> {
  const api = useApiClient();
  const { filePicker } = useAdapters();
  return useMutation({
    mutationFn: async source => {
      const result = await filePicker.pickFile(source, IMAGE_MIME_TYPES);
      if (result.outcome !== 'picked') {
        return result.outcome;
      }
      if (result.file.sizeBytes > MAX_IMAGE_BYTES) {
        throw new ApiError(413, { code: 'file_too_large' });
      }
      return api.uploadFile('/images', { file: result.file });
    },
  });
}

async function fetchLatestItem(api: ApiClient, kind: ContentKind, id: string): Promise<ContentItem | null> {
  try {
    return await (kind === 'events' ? fetchEvent(api, id) : fetchNewsItem(api, id));
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

/** Refetches the content afterwards, also after a failure, since a conflict means that it is stale. */
function useContentMutation<Result, Variables>(
  mutate: (variables: Variables) => Promise<Result>,
): Mutation<Result, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: mutate,
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: [CONTENT_KEY] });
    },
  });
}
