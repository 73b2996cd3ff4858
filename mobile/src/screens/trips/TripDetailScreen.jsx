import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow, RowCard } from '../../components/ListRow';
import { OperationGate } from '../../components/OperationGate';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TripTimeline } from '../../components/TripTimeline';
import { listMissingDates } from '../../domain/effortLog';
import { formatKg } from '../../domain/numbers';
import { getTotalCatchKg } from '../../domain/tripSummary';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useNow } from '../../hooks/useNow';
import { useOperations } from '../../hooks/useOperations';
import { useReference } from '../../hooks/useReference';
import { useTimeText } from '../../hooks/useTimeText';
import { NextActionButton } from './NextActionButton';
import { TripPills } from './TripPills';

function TripFactsCard({ operation }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeText();
  const { vesselName, symbol, departAt, landingPlace, expectedLandAt, landedAt, crew } = operation;
  const symbolName = useReference().findSymbol(symbol)?.name;
  const landingTime = landedAt ?? expectedLandAt;
  return (
    <Card>
      <View>
        <AppText variant="headline" role="heading">
          {vesselName}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {[symbol, symbolName].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <TripPills operation={operation} />
      <Divider />
      <KeyValueRow label={t('trips.departure')} value={formatDayAndTime(departAt)} />
      {landingTime && (
        <KeyValueRow
          label={t(landedAt ? 'submission.labels.landedAt' : 'submission.labels.expectedLandAt')}
          value={formatDayAndTime(landingTime)}
        />
      )}
      <KeyValueRow label={t('submission.labels.landingPlace')} value={landingPlace} />
      <KeyValueRow label={t('submission.labels.crew')} value={String(crew)} />
      <KeyValueRow
        label={t('submission.labels.catch')}
        value={formatKg(getTotalCatchKg(operation))}
      />
    </Card>
  );
}

function TripDetail({ title, operation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query } = useOperations();
  const { ineligibilityCause } = useAuthorities();
  const missingCount = listMissingDates(operation, useNow()).length;
  const operationId = operation.id;
  const hasNextAction = operation.status !== 'closed' && !ineligibilityCause;
  const footer = hasNextAction && <NextActionButton operation={operation} />;

  return (
    <Screen title={title} footer={footer} onRefresh={query.refetch}>
      <TripFactsCard operation={operation} />
      <RowCard>
        <ListRow
          icon="fish-outline"
          tone={missingCount > 0 ? 'warning' : 'info'}
          title={t('submission.kinds.effort_day')}
          subtitle={t('trips.missingDays', { count: missingCount })}
          onPress={() => navigation.navigate('CatchLog', { operationId })}
        />
      </RowCard>
      <SectionTitle>{t('trips.timeline')}</SectionTitle>
      <TripTimeline
        operation={operation}
        onOpenSubmission={({ id }) => navigation.navigate('SubmissionDetail', { submissionId: id })}
      />
    </Screen>
  );
}

export function TripDetailScreen() {
  const { t } = useTranslation();
  const title = t('trips.detailTitle');
  return (
    <OperationGate
      title={title}
      statuses={['active', 'landed', 'closed']}
      unavailableHint={t('trips.notOnPhone')}
    >
      {(operation) => <TripDetail title={title} operation={operation} />}
    </OperationGate>
  );
}
