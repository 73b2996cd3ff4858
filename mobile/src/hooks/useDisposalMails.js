import { isReceived } from '../domain/submissions';
import { MS_PER_SECOND } from '../domain/time';
import { useApiQuery } from './useApi';

// The worker sends mail after the receipt, and publishes no live update when it does.
const POLL_INTERVAL_MS = 5 * MS_PER_SECOND;

/**
 * Returns a function that gives the `state` and `sentAt` of a disposal record's mail to a buyer.
 * `state` is the API's, or `unsent`, `checking`, `unknown` or `unregistered`.
 */
export function useDisposalMails(submission) {
  const query = useApiQuery({
    topic: 'submissions',
    path: `/disposal-records/${submission.id}/mails`,
    enabled: isReceived(submission),
    refetchInterval: ({ state }) =>
      state.data?.items.every((mail) => mail.state === 'sent') ? false : POLL_INTERVAL_MS,
  });

  return function getMail(buyerNumber) {
    if (!isReceived(submission)) return { state: 'unsent' };
    if (!query.data) return { state: query.isError || query.isPaused ? 'unknown' : 'checking' };
    const mail = query.data.items.find((item) => item.buyerNumber === buyerNumber);
    return mail ?? { state: 'unregistered' };
  };
}
