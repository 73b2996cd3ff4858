import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeliveryDeadlineMs } from '../../domain/deadlines';
import { getSubmissionKind, isUnsent } from '../../domain/submissions';
import { formatClockTime, MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time';
import { useOperations } from '../../hooks/useOperations';
import { useQuota } from '../../hooks/useQuota';
import { useReminders } from '../../hooks/useReminders';
import { useRuntime, useUserScope } from '../../hooks/useRuntime';
import { useSubmissions } from '../../hooks/useSubmissions';
import { UNSENT_REMINDER_GROUP } from '../../services/reminders';

const REMINDER_LEAD_TIME_MS = 15 * MS_PER_MINUTE;

function useUnsentReminders(submissions) {
  const { t } = useTranslation();
  const reminders = submissions
    .filter((submission) => isUnsent(submission) && getDeliveryDeadlineMs(submission) !== null)
    .map((submission) => {
      const deadlineMs = getDeliveryDeadlineMs(submission);
      const title = t(`submission.kinds.${getSubmissionKind(submission)}`);
      return {
        id: submission.id,
        atMs: deadlineMs - REMINDER_LEAD_TIME_MS,
        title: t('outbox.reminder.title', { title }),
        body: t('outbox.reminder.body', { deadline: formatClockTime(deadlineMs) }),
        route: { name: 'SubmissionDetail', params: { submissionId: submission.id } },
      };
    });
  useReminders(UNSENT_REMINDER_GROUP, reminders);
}

/** Removes received items once every read that shows them has been synced a day after receipt. */
function useOutboxPruning(queries) {
  const { clock } = useRuntime();
  const { outboxStore } = useUserScope();
  const oldestSyncMs = Math.min(...queries.map((query) => query.dataUpdatedAt));
  useEffect(() => {
    outboxStore.getState().pruneReceivedBefore(clock.toServerMs(oldestSyncMs) - MS_PER_DAY);
  }, [outboxStore, clock, oldestSyncMs]);
}

/** Keeps the fisher's reads cached, reminds them of unsent notices and prunes the outbox. */
export function OutboxSync() {
  const { query, submissions } = useSubmissions();
  useUnsentReminders(submissions);
  useOutboxPruning([query, useOperations().query, useQuota().query]);
  return null;
}
