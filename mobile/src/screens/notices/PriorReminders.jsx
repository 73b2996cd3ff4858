import { useTranslation } from 'react-i18next';
import { formatClockTime, MS_PER_MINUTE } from '../../domain/time';
import { getNextAction, listOpenOperations } from '../../domain/tripProgress';
import { useOperations } from '../../hooks/useOperations';
import { useReference } from '../../hooks/useReference';
import { useReminders } from '../../hooks/useReminders';

const MINUTES_BEFORE_DEADLINE = [60, 15];

/** Schedules reminders before each trip's prior notice is due. */
export function PriorReminders() {
  const { t } = useTranslation();
  const reference = useReference();
  const { operations } = useOperations();

  const reminders = listOpenOperations(operations).flatMap((operation) => {
    const { deadlineMs } = getNextAction(operation, reference);
    if (!deadlineMs) return [];
    return MINUTES_BEFORE_DEADLINE.map((minutes) => ({
      id: `${operation.id}/${minutes}`,
      atMs: deadlineMs - minutes * MS_PER_MINUTE,
      title: t('notices.reminder.title', { time: formatClockTime(deadlineMs) }),
      body: t('notices.reminder.body', operation),
      route: { name: 'QuotaNotice', params: { kind: 'prior', operationId: operation.id } },
    }));
  });
  useReminders('prior', reminders);
  return null;
}
