import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useOutboxItems, useUserScope } from '../../hooks/useRuntime';

/** Gives up on a failed `item`, after a confirmation. */
export function ArchiveButton({ item }) {
  const { t } = useTranslation();
  const { outboxStore, sender } = useUserScope();
  const [isConfirming, setIsConfirming] = useState(false);
  const tripItemCount = useOutboxItems().filter(
    ({ operationId }) => operationId === item.id,
  ).length;
  const archiving = useMutation({
    mutationFn: () => outboxStore.getState().archive(item.id),
    onSuccess() {
      setIsConfirming(false);
      sender.restart();
    },
  });
  const message =
    tripItemCount > 1
      ? t('outbox.archive.tripMessage', { count: tripItemCount })
      : t('outbox.archive.message');

  return (
    <>
      <Button
        variant="outline"
        label={t('outbox.archive.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('outbox.archive.title')}
          message={message}
          confirmLabel={t('outbox.archive.confirm')}
          onConfirm={() => archiving.mutate()}
          onClose={() => setIsConfirming(false)}
        >
          {archiving.isError && <Banner tone="danger" text={t('outbox.archive.failed')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
