import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { isReceived } from '../../domain/submissions';
import { useAreRemindersBlocked } from '../../hooks/useAreRemindersBlocked';
import { useTimeText } from '../../hooks/useTimeText';

/** Says when the next manual report is due. The props are those of `useManualReports`. */
export function DueBanner({ schedule, lastReport, nowMs, onPress }) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeText();
  const areRemindersBlocked = useAreRemindersBlocked();
  const isOverdue = schedule.dueAtMs < nowMs;
  const time = formatShortTime(schedule.dueAtMs);
  const sentences = [
    isOverdue && t('tracker.due.wasDue', { time }),
    lastReport && !isReceived(lastReport) && t('tracker.due.lastUnsent'),
    areRemindersBlocked && t('tracker.due.remindersOff'),
    !areRemindersBlocked && !isOverdue && t('tracker.due.willRemind'),
  ];
  return (
    <Banner
      tone={isOverdue ? 'danger' : 'warning'}
      icon="alarm-outline"
      title={t(isOverdue ? 'tracker.due.overdue' : 'tracker.due.next', { time })}
      text={sentences.filter(Boolean).join(' ')}
      onPress={onPress}
    />
  );
}
