import { useState } from 'react';
import { Banner } from '../../../../components/Banner';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useErrorText } from '../../../../hooks/useApi';

/** Asks before calling `remove`, and shows a refusal. */
export function RemovalSheet({ remove, onRemoved, ...sheetProps }) {
  const getErrorText = useErrorText();
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState(null);

  async function confirmRemoval() {
    setIsLoading(true);
    await remove().then(onRemoved, setError);
    setIsLoading(false);
  }

  return (
    <ConfirmSheet isLoading={isLoading} onConfirm={confirmRemoval} {...sheetProps}>
      {error && <Banner tone="danger" text={getErrorText(error)} />}
    </ConfirmSheet>
  );
}
