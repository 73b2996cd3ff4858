import { useTranslation } from 'react-i18next';
import { listReminderTimes } from '../../domain/manualReports';
import { formatClockTime } from '../../domain/time';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useManualReports } from '../../hooks/useManualReports';
import { useReminders } from '../../hooks/useReminders';
import { useTrackerQuery } from '../../hooks/useTracker';

const REMINDER_GROUP = 'manualReport';

function TrackerPrefetch({ vesselId }) {
  useTrackerQuery(vesselId, { refetchInterval: false });
  return null;
}

function ManualReportReminders({ vessel }) {
  const { t } = useTranslation();
  const { schedule, nowMs } = useManualReports(vessel);
  const reminderTimes = schedule ? listReminderTimes(schedule, nowMs) : [];
  const reminders = reminderTimes.map(({ atMs, isOverdue }) => ({
    id: String(atMs),
    atMs,
    title: isOverdue
      ? t('tracker.reminder.overdue')
      : t('tracker.reminder.due', { time: formatClockTime(schedule.dueAtMs) }),
    body: t('tracker.reminder.body', { vesselName: vessel.name }),
    route: { name: 'ManualReport' },
  }));
  useReminders(REMINDER_GROUP, reminders);
  return null;
}

function NoReminders() {
  useReminders(REMINDER_GROUP, []);
  return null;
}

/** Keeps every vessel's status on the phone, and the primary vessel's reminders scheduled. */
export function TrackerSync() {
  const { vessels, primaryVessel } = useAuthorities();
  return (
    <>
      {vessels.map(({ id }) => (
        <TrackerPrefetch key={id} vesselId={id} />
      ))}
      {primaryVessel ? <ManualReportReminders vessel={primaryVessel} /> : <NoReminders />}
    </>
  );
}
