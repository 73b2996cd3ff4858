import { useState } from 'react';
import { Banner } from '../../../../components/Banner';
import { useErrorText } from '../../../../hooks/useApi';

/** Returns the props of a confirmation that calls `remove`, and shows a refusal. */
export function useRemovalProps(remove, onRemoved) {
  const getErrorText = useErrorText();
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState(null);

  async function confirmRemoval() {
    setIsLoading(true);
    await remove().then(onRemoved, setError);
    setIsLoading(false);
  }

  return {
    isLoading,
    onConfirm: confirmRemoval,
    children: error && <Banner tone="danger" text={getErrorText(error)} />,
  };
}
