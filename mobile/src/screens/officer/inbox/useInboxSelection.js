import { useState } from 'react';
import { awaitsReview, isRoutine, MAX_BULK_COUNT } from '../../../domain/inbox';
import { useBulkAcknowledgement } from '../../../hooks/useInbox';

/** Selecting among `submissions`, and acknowledging the selection. */
export function useInboxSelection(submissions) {
  const acknowledgement = useBulkAcknowledgement();
  const [isActive, setIsActive] = useState(false);
  const [tickedIds, setTickedIds] = useState([]);
  // A row that a filter hides, or that another officer has reviewed, leaves the selection.
  const selectedIds = submissions
    .filter((submission) => awaitsReview(submission) && tickedIds.includes(submission.id))
    .map(({ id }) => id);

  function start(initialIds) {
    acknowledgement.reset();
    setTickedIds(initialIds);
    setIsActive(true);
  }

  function toggle(submissionId) {
    if (selectedIds.includes(submissionId)) {
      setTickedIds(selectedIds.filter((id) => id !== submissionId));
    } else if (selectedIds.length < MAX_BULK_COUNT) {
      setTickedIds([...selectedIds, submissionId]);
    }
  }

  function selectRoutine() {
    const routineIds = submissions.filter(isRoutine).map(({ id }) => id);
    setTickedIds([...new Set([...selectedIds, ...routineIds])].slice(0, MAX_BULK_COUNT));
  }

  const stop = () => setIsActive(false);
  const acknowledge = () =>
    acknowledgement.mutate({ submissionIds: selectedIds }, { onSuccess: stop });

  return {
    isActive,
    selectedIds,
    acknowledgement,
    start,
    stop,
    toggle,
    selectRoutine,
    acknowledge,
  };
}
