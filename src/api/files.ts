import { useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '../platform/AdaptersContext';
import { getDownloadDirectory } from '../platform/userDirectory';
import { useSignedInUser } from '../store/hooks';

import { useApiClient } from './ApiClient';
import { getUserQueryKey } from './queries';

/** A file whose content never changes at its `url`. */
export interface RemoteFile {
  url: string;
  name: string;
  mime: string;
}

/** Downloads `file` once, and yields its local URI. A downloaded file also opens offline. */
export function useLocalFileQuery(file: RemoteFile): UseQueryResult<string> {
  return useQuery(useLocalFileOptions()(file));
}

/** The imperative form of `useLocalFileQuery`. Both share one download. */
export function useFetchLocalFile(): (file: RemoteFile) => Promise<string> {
  const queryClient = useQueryClient();
  const getOptions = useLocalFileOptions();
  return file => queryClient.fetchQuery(getOptions(file));
}

function useLocalFileOptions(): (file: RemoteFile) => UseQueryOptions<string> & { staleTime: 'static' } {
  const api = useApiClient();
  const { fileStorage } = useAdapters();
  const userId = useSignedInUser().id;

  async function fetchLocalUri({ url, mime }: RemoteFile): Promise<string> {
    const path = `${getDownloadDirectory(userId)}${url}.${mime.split('/')[1]}`;
    if ((await fileStorage.getUri(path)) === null) {
      await api.downloadFile(url, path);
    }
    const uri = await fileStorage.getUri(path);
    if (uri === null) {
      throw new Error(`downloaded file is missing at path=${path}`);
    }
    return uri;
  }

  return file => ({
    queryKey: getUserQueryKey(userId, 'file', file.url),
    queryFn: () => fetchLocalUri(file),
    networkMode: 'always',
    staleTime: 'static',
    meta: { isPersisted: false },
  });
}
