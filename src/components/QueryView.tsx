import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, isUnreachableError } from '../api/ApiError';
import { describeError } from '../i18n/errors';

import { Skeleton, type SkeletonShape } from './Skeleton';
import { StateView } from './StateView';
import { useAnnouncement } from './useAnnouncement';

/** The part of a query result that views read. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonShape;
  children(data: Data): ReactNode;
}

/** Shows cached data at once. Only without data does it show the skeleton or the error. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryPlaceholder query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}

export function QueryPlaceholder({
  query,
  skeleton = 'detail',
}: Omit<QueryViewProps<unknown>, 'children'>): ReactElement {
  const error = query.isPaused ? new ApiError(null) : query.error;
  return error ? <ErrorView error={error} onRetry={query.refetch} /> : <Skeleton shape={skeleton} />;
}

export function ErrorView({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactElement {
  const { t } = useTranslation();
  const isNetworkError = isUnreachableError(error);
  const title = t(isNetworkError ? 'common.noConnection' : 'common.errorTitle');
  useAnnouncement(title);
  return (
    <StateView
      icon={isNetworkError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isNetworkError ? 'warning' : 'error'}
      title={title}
      message={describeError(error)}
      action={{ label: t('common.tryAgain'), variant: 'secondary', onPress: onRetry }}
    />
  );
}
