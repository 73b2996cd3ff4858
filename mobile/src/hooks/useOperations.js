import memoizeOne from 'memoize-one';
import { mergeOperations } from '../domain/operations';
import { useApiList } from './useApi';
import { useAuthorities } from './useAuthorities';
import { useReference } from './useReference';
import { useOutboxItems } from './useRuntime';

// Memoised outside React, so that the many components that read operations share one result.
const listOperations = memoizeOne((serverOperations, outboxItems, vessels, findSymbol) =>
  mergeOperations(serverOperations, outboxItems).map((operation) => {
    const vessel = vessels.find(({ id }) => id === operation.vesselId);
    return {
      ...operation,
      vesselName: (vessel ?? operation.preTripNotice.vessel)?.name ?? '',
      fishery: findSymbol(operation.symbol)?.fishery,
    };
  }),
);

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
  return { query, operations: listOperations(items, outboxItems, vessels, findSymbol) };
}
