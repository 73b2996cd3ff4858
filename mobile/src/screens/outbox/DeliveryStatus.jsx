import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { findBlockingItem, listFailedItems } from '../../domain/outboxOrder';
import { getSubmissionKind } from '../../domain/submissions';
import { MS_PER_SECOND } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useConnection, useOutboxItems, useRuntime } from '../../hooks/useRuntime';

function RetryCountdown({ retryAtMs }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const remainingMs = clock.toServerMs(retryAtMs) - useNow(MS_PER_SECOND);
  const seconds = Math.max(0, Math.ceil(remainingMs / MS_PER_SECOND));
  const countdown = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return t('outbox.delivery.retryIn', { countdown });
}

/** Says why a queued `item` has not been received yet. */
export function DeliveryStatus({ item, style }) {
  const { t } = useTranslation();
  const { isConnected } = useConnection();
  const blockingItem = findBlockingItem(item, listFailedItems(useOutboxItems()));

  function describeStatus() {
    if (item.state === 'sending') return t('outbox.delivery.sending');
    if (blockingItem) {
      const title = t(`submission.kindsInSentence.${getSubmissionKind(blockingItem)}`);
      return t('outbox.delivery.blocked', { title });
    }
    if (!isConnected) return t('outbox.delivery.noSignal');
    if (item.retryAtMs === Infinity) return t('outbox.delivery.manual');
    return item.retryAtMs ? (
      <RetryCountdown retryAtMs={item.retryAtMs} />
    ) : (
      t('outbox.delivery.inTurn')
    );
  }

  return (
    <AppText variant="note" color="warning" style={style}>
      {describeStatus()}
    </AppText>
  );
}
