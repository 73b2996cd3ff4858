import { useMemo } from 'react';
import { mergeOperations } from '../domain/operations';
import { useApiList } from './useApi';
import { useAuthorities } from './useAuthorities';
import { useReference } from './useReference';
import { useOutboxItems } from './useRuntime';

/** The fisher's operations, newest first, with their unsent submissions applied. */
export function useOperations() {
  const { query, items } = useApiList({
    topic: 'submissions',
    path: '/me/operations',
    isPersisted: true,
  });
  const outboxItems = useOutboxItems();
  const { vessels } = useAuthorities();
  const { findSymbol } = useReference();

  const operations = useMemo(
    () =>
      mergeOperations(items, outboxItems).map((operation) => {
        const vessel = vessels.find(({ id }) => id === operation.vesselId);
        return {
          ...operation,
          vesselName: (vessel ?? operation.preTripNotice.vessel)?.name ?? '',
          fishery: findSymbol(operation.symbol)?.fishery,
        };
      }),
    [items, outboxItems, vessels, findSymbol],
  );
  return { query, operations };
}
