import { useTranslation } from 'react-i18next';
import { useErrorText } from '../hooks/useApi';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** What a read shows while it has no data: a skeleton, "no signal", or an error with a retry. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offline.title')}
        hint={t('common.offline.hint')}
      />
    );
  }
  if (!query.isError) return <Skeleton />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.errors.notLoaded')}
      hint={getErrorText(query.error)}
    >
      <Button variant="outline" label={t('common.tryAgain')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

/** Calls `children` with the query's data, fresh or cached, as soon as there is any. */
export function QueryBoundary({ query, children }) {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}
