import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperations } from '../hooks/useOperations';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryBoundary';
import { Screen } from './Screen';

/**
 * Calls `children` with the route's `operationId`, or else the newest operation in `statuses`.
 * If it is in none of them, shows `unavailableHint`. A form that opened keeps its operation.
 */
export function OperationGate({ title, statuses, unavailableHint, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { operationId, resendId } = useRoute().params ?? {};
  const { query, operations } = useOperations();
  const [openedId, setOpenedId] = useState(null);

  function isAvailable({ id, status }) {
    if (openedId) return id === openedId;
    if (operationId && id !== operationId) return false;
    return statuses.includes(status) || Boolean(resendId);
  }

  const operation = operations.find(isAvailable);
  if (operation) {
    if (!openedId) setOpenedId(operation.id);
    return children(operation);
  }

  const hasOpenOperation = operations.some(({ status }) => status !== 'closed');
  return (
    <Screen title={title}>
      {query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState icon="boat-outline" title={t('form.unavailable')} hint={unavailableHint}>
          {!hasOpenOperation && (
            <Button
              label={t('form.startTrip')}
              onPress={() => navigation.replace('PreTripNotice')}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
