import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/Divider';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Sheet } from '../../../components/Sheet';
import { ManualReportList } from '../../../components/tracker/ManualReportList';
import { TrackerSummary } from '../../../components/tracker/TrackerSummary';
import { useReference } from '../../../hooks/useReference';
import { useTimeText } from '../../../hooks/useTimeText';
import { useTracker } from '../../../hooks/useTracker';

/** The history of one vessel of the board. */
export function VesselSheet({ item, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { findFishery } = useReference();
  const { formatDayAndTime } = useTimeText();
  const { vessel, trackerId } = item;
  const { query, status, nowMs } = useTracker({ ...vessel, trackerId }, { isPersisted: false });

  function openSubmission(submissionId) {
    onClose();
    navigation.navigate('OfficerSubmission', { submissionId });
  }

  return (
    <Sheet title={t('tracker.vesselWithMark', vessel)} onClose={onClose}>
      <QueryBoundary query={query}>
        {(tracker) => (
          <>
            <TrackerSummary
              trackerId={trackerId}
              status={status}
              tracker={tracker}
              reports={tracker.manualReports}
              nowMs={nowMs}
            />
            <Divider />
            <KeyValueRow label={t('tracker.board.fisher')} value={item.fisherName} />
            <KeyValueRow label={t('tracker.board.licence')} value={item.licenceNumber} />
            <KeyValueRow
              label={t('tracker.board.fishery')}
              value={findFishery(item.fishery)?.name}
            />
            {item.faultOpenedAt && (
              <KeyValueRow
                label={t('tracker.board.faultOpened')}
                value={formatDayAndTime(item.faultOpenedAt)}
              />
            )}
            <ManualReportList
              reports={tracker.manualReports}
              emptyText={t('tracker.board.noReport')}
              onOpen={openSubmission}
            />
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
