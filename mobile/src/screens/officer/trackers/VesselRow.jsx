import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { StatusPill } from '../../../components/StatusPill';
import { TRACKER_APPEARANCES } from '../../../components/tracker/trackerAppearances';
import { useNow } from '../../../hooks/useNow';
import { useTimeText } from '../../../hooks/useTimeText';

/** One vessel of the board, with its last ping, its last manual report and the next one due. */
export function VesselRow({ item, onPress }) {
  const { t } = useTranslation();
  const { formatAge, formatShortTime } = useTimeText();
  useNow();
  const status = item.trackerId === null ? 'no_tracker' : item.state;
  const pingText = item.lastPingAt
    ? t('tracker.lastPing', { age: formatAge(item.lastPingAt) })
    : t('tracker.board.noPing');
  const lines = [
    `${item.vessel.mark} · ${pingText}`,
    item.lastManualReportAt &&
      item.state !== 'reporting' &&
      t('tracker.board.lastReport', { age: formatAge(item.lastManualReportAt) }),
    !item.lastManualReportAt && item.manualReportDueAt && t('tracker.board.noReport'),
  ];
  return (
    <ListRow
      title={item.vessel.name}
      subtitle={lines.filter(Boolean).join('\n')}
      status={
        <StatusPill {...TRACKER_APPEARANCES[status]} label={t(`tracker.statuses.${status}`)} />
      }
      onPress={onPress}
    >
      {item.manualReportDueAt && (
        <StatusPill
          tone={item.isOverdue ? 'danger' : 'info'}
          icon="alarm-outline"
          label={t(item.isOverdue ? 'tracker.board.overdue' : 'tracker.board.due', {
            time: formatShortTime(item.manualReportDueAt),
          })}
        />
      )}
      {item.isFeedOutage && (
        <StatusPill tone="neutral" icon="pulse-outline" label={t('tracker.board.feedOutage')} />
      )}
    </ListRow>
  );
}
