/** The history of one vessel of the board: in a sheet on a phone, and in a pane on a tablet. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet } from '../../../components/Sheet';
import { ManualReportList } from '../../../components/tracker/ManualReportList';
import { TrackerSummary } from '../../../components/tracker/TrackerSummary';
import { useReference } from '../../../hooks/useReference';
import { useTimeText } from '../../../hooks/useTimeText';
import { useTracker } from '../../../hooks/useTracker';
import { DetailPane } from '../components/SplitView';

function useVesselTracker({ vessel, trackerId }) {
  return useTracker({ ...vessel, trackerId }, { isPersisted: false });
}

function VesselFacts({ item, tracker, status, nowMs }) {
  const { t } = useTranslation();
  const { findFishery } = useReference();
  const { formatDayAndTime } = useTimeText();
  return (
    <>
      <TrackerSummary
        trackerId={item.trackerId}
        status={status}
        tracker={tracker}
        reports={tracker.manualReports}
        nowMs={nowMs}
      />
      <Divider />
      <KeyValueRow label={t('submission.labels.fisher')} value={item.fisherName} />
      <KeyValueRow label={t('submission.labels.licence')} value={item.licenceNumber} />
      <KeyValueRow label={t('tracker.board.fishery')} value={findFishery(item.fishery)?.name} />
      {item.faultOpenedAt && (
        <KeyValueRow
          label={t('tracker.board.faultOpened')}
          value={formatDayAndTime(item.faultOpenedAt)}
        />
      )}
    </>
  );
}

function VesselReports({ tracker, onBeforeOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSubmission(submissionId) {
    onBeforeOpen?.();
    navigation.navigate('OfficerSubmission', { submissionId });
  }

  return (
    <ManualReportList
      reports={tracker.manualReports}
      emptyText={t('tracker.board.noReport')}
      onOpen={openSubmission}
    />
  );
}

export function VesselDetailsSheet({ item, onClose }) {
  const { t } = useTranslation();
  const { query, ...trackerState } = useVesselTracker(item);
  return (
    <Sheet title={t('tracker.vesselWithMark', item.vessel)} onClose={onClose}>
      <QueryBoundary query={query}>
        {(tracker) => (
          <>
            <VesselFacts item={item} {...trackerState} />
            <VesselReports tracker={tracker} onBeforeOpen={onClose} />
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
}

export function VesselPane({ item }) {
  const { t } = useTranslation();
  const { query, ...trackerState } = useVesselTracker(item);
  return (
    <DetailPane query={query}>
      {(tracker) => (
        <>
          <SectionTitle>{t('tracker.vesselWithMark', item.vessel)}</SectionTitle>
          <Card>
            <VesselFacts item={item} {...trackerState} />
          </Card>
          <VesselReports tracker={tracker} />
        </>
      )}
    </DetailPane>
  );
}
