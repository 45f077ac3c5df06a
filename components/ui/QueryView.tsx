import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isNotFound } from '@/lib/api/errors';
import { useIsOffline } from '@/lib/stores/connectivity';

import { EmptyPlaceholder } from './EmptyPlaceholder';
import { LoadingPlaceholder } from './LoadingPlaceholder';
import { NotFoundPlaceholder } from './NotFoundPlaceholder';

/** The part of a TanStack Query result that decides which state is shown. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** A `LoadingPlaceholder` in the shape of the content. */
  loading?: ReactElement;
  /** The title for a 404 response, such as "Showing not found". */
  notFoundTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline, error or not-found state. */
export function QueryView<Data>({
  query,
  loading = <LoadingPlaceholder repeatCount={4} />,
  notFoundTitle,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error } = query;

  // A 404 overrides cached data: the record is gone, or the user may no longer see it.
  if (isNotFound(error)) return <NotFoundPlaceholder title={notFoundTitle} />;
  if (data !== undefined) return children(data);
  if (isOffline) {
    return (
      <EmptyPlaceholder
        icon={CloudOff}
        tone="warning"
        title={t('offline.notCachedTitle')}
        message={t('offline.notCachedMessage')}
      />
    );
  }
  if (error) {
    return (
      <EmptyPlaceholder
        icon={CircleAlert}
        tone="error"
        title={t('loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return loading;
}
