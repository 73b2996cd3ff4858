import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PhoneFisheriesButton } from '../../components/PhoneFisheriesButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { ManualReportList } from '../../components/tracker/ManualReportList';
import { TrackerSummary } from '../../components/tracker/TrackerSummary';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useManualReports } from '../../hooks/useManualReports';
import { useTheme } from '../../theme';
import { DueBanner } from './DueBanner';

function VesselChips({ vessels, selectedId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChipRow role="radiogroup" aria-label={t('tracker.boats')}>
      {vessels.map(({ id, name, isPrimary }) => (
        <Chip
          key={id}
          label={isPrimary ? t('tracker.primaryBoat', { name }) : name}
          isSelected={id === selectedId}
          onPress={() => navigation.setParams({ vesselId: id })}
        />
      ))}
    </ChipRow>
  );
}

/** What the status means, and what to do about it. */
function StatusAdvice({ vessel, status, tracker, query }) {
  const { t } = useTranslation();
  if (status === 'reporting' || status === 'checking') return null;
  if (status === 'unknown') {
    return (
      <>
        <Banner text={t('tracker.advice.unknown')} />
        {query.isError && !query.isPaused && (
          <Button variant="outline" label={t('common.tryAgain')} onPress={() => query.refetch()} />
        )}
      </>
    );
  }
  if (tracker?.isFeedOutage) {
    return (
      <Banner
        title={t('tracker.warnings.feed_outage.title')}
        text={t('tracker.warnings.feed_outage.text')}
      />
    );
  }
  const needsPhoneCall =
    status === 'no_tracker' || (status === 'not_reporting' && !vessel.isPrimary);
  return (
    <>
      <Banner text={t(`tracker.advice.${status}`)} />
      {needsPhoneCall && <PhoneFisheriesButton />}
    </>
  );
}

function VesselTracker({ vessel, vessels }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { query, tracker, status, nowMs, reports, lastReport, restriction, schedule } =
    useManualReports(vessel);

  const restrictionText = restriction && (
    <AppText variant="secondary" color="textMuted">
      {t(`tracker.restrictions.${restriction}`)}
    </AppText>
  );
  // In large text the reason would fill half the screen, so there it scrolls with the content.
  const footer = (
    <>
      {!isLargeText && restrictionText}
      <Button
        icon="locate"
        label={t('tracker.reportPosition')}
        disabled={Boolean(restriction)}
        onPress={() => navigation.navigate('ManualReport')}
      />
    </>
  );

  return (
    <Screen title={t('tracker.title')} footer={footer} onRefresh={query.refetch}>
      <VesselChips vessels={vessels} selectedId={vessel.id} />
      {isLargeText && restrictionText}
      {schedule && <DueBanner schedule={schedule} lastReport={lastReport} nowMs={nowMs} />}
      {status === 'checking' && !tracker ? (
        <Skeleton />
      ) : (
        <Card>
          <TrackerSummary
            trackerId={vessel.trackerId}
            status={status}
            tracker={tracker}
            reports={reports}
            nowMs={nowMs}
          />
        </Card>
      )}
      {(!schedule || status === 'unknown') && (
        <StatusAdvice vessel={vessel} status={status} tracker={tracker} query={query} />
      )}
      {(reports.length > 0 || (vessel.isPrimary && tracker)) && (
        <ManualReportList
          reports={reports}
          emptyText={t('tracker.reports.empty')}
          onOpen={(submissionId) => navigation.navigate('SubmissionDetail', { submissionId })}
        />
      )}
    </Screen>
  );
}

export function TrackerScreen() {
  const { t } = useTranslation();
  const { vesselId } = useRoute().params ?? {};
  const { query, vessels, primaryVessel } = useAuthorities();
  const vessel = vessels.find(({ id }) => id === vesselId) ?? primaryVessel ?? vessels[0];
  if (vessel) return <VesselTracker vessel={vessel} vessels={vessels} />;
  return (
    <Screen title={t('tracker.title')}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="boat-outline"
            title={t('tracker.noBoat.title')}
            hint={t('tracker.noBoat.hint')}
          >
            <PhoneFisheriesButton />
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
}
