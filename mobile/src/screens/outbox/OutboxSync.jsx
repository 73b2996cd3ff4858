import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeliveryDeadlineMs, getUnsentReminderMs } from '../../domain/deadlines';
import { getSubmissionKind, isUnsent } from '../../domain/submissions';
import { formatClockTime, MS_PER_DAY } from '../../domain/time';
import { useOperations } from '../../hooks/useOperations';
import { useQuota } from '../../hooks/useQuota';
import { useReminders } from '../../hooks/useReminders';
import { useRuntime, useUserScope } from '../../hooks/useRuntime';
import { useSubmissions } from '../../hooks/useSubmissions';
import { UNSENT_REMINDER_GROUP } from '../../services/reminders';

function useUnsentReminders(submissions) {
  const { t } = useTranslation();
  const nowMs = useRuntime().clock.getNowMs();

  function buildReminder(submission) {
    const atMs = getUnsentReminderMs(submission);
    const deadlineMs = getDeliveryDeadlineMs(submission);
    return {
      id: submission.id,
      atMs,
      title: t('outbox.reminder.title', {
        title: t(`submission.kinds.${getSubmissionKind(submission)}`),
      }),
      body: t(deadlineMs > atMs ? 'outbox.reminder.body' : 'outbox.reminder.overdueBody', {
        deadline: formatClockTime(deadlineMs),
      }),
      route: { name: 'SubmissionDetail', params: { submissionId: submission.id } },
    };
  }

  const reminders = submissions
    .filter((submission) => isUnsent(submission) && getUnsentReminderMs(submission) > nowMs)
    .map(buildReminder);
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
