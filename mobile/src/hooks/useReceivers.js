import { useTranslation } from 'react-i18next';
import { PERSONAL_USE } from '../domain/disposal';
import { MS_PER_HOUR } from '../domain/time';
import { useApiQuery } from './useApi';

/** The register of buyers as it was last synced. `findReceiver` returns undefined if unknown. */
export function useReceivers() {
  const { t } = useTranslation();
  const { data, isFetching } = useApiQuery({
    topic: 'reference',
    path: '/receivers',
    isPersisted: true,
    staleTime: MS_PER_HOUR,
  });
  const receivers = data?.items ?? [];
  const findReceiver = (buyerNumber) => receivers.find((item) => item.buyerNumber === buyerNumber);

  function getReceiverName(receiverId) {
    if (receiverId === PERSONAL_USE) return t('submission.personalUse');
    return findReceiver(receiverId)?.name ?? t('disposal.buyer', { buyerNumber: receiverId });
  }

  /** Returns the `receiverNames` that the server will add to a record of `lines`. */
  function getReceiverNames(lines) {
    const names = lines.map(({ receiverId }) => [receiverId, findReceiver(receiverId)?.name]);
    return Object.fromEntries(names);
  }

  function isUnregistered(receiverId) {
    return Boolean(data) && receiverId !== PERSONAL_USE && !findReceiver(receiverId);
  }

  const isRegisterMissing = !data && !isFetching;
  return { receivers, isRegisterMissing, getReceiverName, getReceiverNames, isUnregistered };
}
