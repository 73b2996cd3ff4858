import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPosition } from '../../domain/position';
import { capitalize } from '../../domain/text';
import { getLastKnownState, isSyncStale, listStripSlots } from '../../domain/tracker';
import { useTimeText } from '../../hooks/useTimeText';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { IconTile } from '../IconTile';
import { KeyValueRow } from '../KeyValueRow';
import { PingStrip } from './PingStrip';
import { TRACKER_APPEARANCES } from './trackerAppearances';

function StatusDetail({ status, tracker, nowMs }) {
  const { t } = useTranslation();
  const { formatAge, formatShortTime } = useTimeText();
  if (status === 'no_tracker') return t('tracker.details.noTracker');
  if (!tracker) return t('tracker.details.neverSynced');
  if (isSyncStale(tracker.checkedAt, nowMs)) {
    return t('tracker.details.lastKnown', {
      status: t(`tracker.statuses.${getLastKnownState(tracker, nowMs)}`),
      time: formatShortTime(tracker.checkedAt),
    });
  }
  if (tracker.lastPingAt === null) return t('tracker.details.neverPinged');
  return t('tracker.lastPing', { age: formatAge(tracker.lastPingAt) });
}

/** A vessel's status, its 12-hour strip and its last ping. `tracker` is undefined until synced. */
export function TrackerSummary({ trackerId, status, tracker, reports, nowMs }) {
  const { t } = useTranslation();
  const { formatAge, formatDayAndTime } = useTimeText();
  const { isLargeText } = useTheme();
  const { tone, icon } = TRACKER_APPEARANCES[status];
  return (
    <>
      <View accessible style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.headingText}>
          <AppText variant="title" color={tone}>
            {t(`tracker.statuses.${status}`)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            <StatusDetail status={status} tracker={tracker} nowMs={nowMs} />
          </AppText>
        </View>
      </View>
      {status !== 'no_tracker' && (
        <>
          {tracker && <PingStrip slots={listStripSlots(tracker, reports, nowMs)} />}
          <Divider />
          <KeyValueRow label={t('tracker.trackerId')} value={trackerId} />
          {tracker?.lastPingAt && (
            <>
              <KeyValueRow
                label={t('tracker.lastPingLabel')}
                value={formatDayAndTime(tracker.lastPingAt)}
              />
              <KeyValueRow
                label={t('position.label')}
                value={formatPosition(tracker, isLargeText ? '\n' : ' ')}
              />
            </>
          )}
          {tracker && (
            <KeyValueRow
              label={t('tracker.synced')}
              value={capitalize(formatAge(tracker.checkedAt))}
            />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  headingText: { flex: 1 },
});
