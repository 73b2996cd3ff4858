import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { OperationGate } from '../../components/OperationGate';
import { ScreenFrame } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TripCaption } from '../../components/TripCaption';
import { getNextLogDate, listLogRows, listMissingDates } from '../../domain/effortLog';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useNow } from '../../hooks/useNow';
import { useOperations } from '../../hooks/useOperations';
import { useTimeText } from '../../hooks/useTimeText';
import { ReadOnlyBanner } from '../home/ReadOnlyBanner';
import { CatchTotalsCard } from './CatchTotalsCard';
import { LogDayRow } from './LogDayRow';
import { LogDaySheet } from './LogDaySheet';

function CatchLog({ title, operation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { formatDay } = useTimeText();
  const { query } = useOperations();
  const { ineligibilityCause } = useAuthorities();
  const [openDate, setOpenDate] = useState(null);

  const rows = listLogRows(operation, nowMs);
  const missingCount = listMissingDates(operation, nowMs).length;
  const nextDate = getNextLogDate(operation, nowMs);
  const openSubmission = rows.find(({ date }) => date === openDate)?.submission;
  const isEditable = operation.status !== 'closed' && !ineligibilityCause;
  const editDay = (date) => navigation.navigate('EffortDay', { operationId: operation.id, date });

  function getPressHandler({ date, submission }) {
    if (submission) return () => setOpenDate(date);
    return isEditable ? () => editDay(date) : undefined;
  }

  const footer = isEditable && rows.length > 0 && (
    <Button
      variant={missingCount > 0 ? 'primary' : 'outline'}
      label={t(missingCount > 0 ? 'effort.logDay' : 'effort.reviseDay', {
        day: formatDay(nextDate, { isMidSentence: true }),
      })}
      onPress={() => editDay(nextDate)}
    />
  );
  const header = (
    <>
      <TripCaption operation={operation} />
      <ReadOnlyBanner />
      {operation.status === 'closed' && <Banner tone="neutral" text={t('effort.closed')} />}
      {rows.length > 0 && (
        <>
          <CatchTotalsCard operation={operation} missingCount={missingCount} />
          <SectionTitle>{t('effort.days')}</SectionTitle>
        </>
      )}
    </>
  );

  return (
    <ScreenFrame title={title} footer={footer}>
      <ItemList
        items={rows}
        keyExtractor={(row) => row.date}
        query={query}
        // The query's further pages are older operations, not older days.
        onEndReached={null}
        header={header}
        renderItem={(row) => <LogDayRow {...row} onPress={getPressHandler(row)} />}
        empty={
          <EmptyState
            icon="fish-outline"
            title={t('effort.notDeparted.title')}
            hint={t('effort.notDeparted.hint')}
          />
        }
      />
      {openSubmission && (
        <LogDaySheet
          submission={openSubmission}
          onRevise={isEditable ? () => editDay(openDate) : undefined}
          onClose={() => setOpenDate(null)}
        />
      )}
    </ScreenFrame>
  );
}

/** The log of the route's `operationId`, or else of the newest open operation. */
export function CatchLogScreen({ route }) {
  const { t } = useTranslation();
  const title = t('submission.kinds.effort_day');
  const statuses = ['active', 'landed', ...(route.params?.operationId ? ['closed'] : [])];
  return (
    <OperationGate title={title} statuses={statuses} unavailableHint={t('effort.unavailable')}>
      {(operation) => <CatchLog title={title} operation={operation} />}
    </OperationGate>
  );
}
