import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { ScreenFrame } from '../../components/Screen';
import { SubmissionRow } from '../../components/submission/SubmissionRow';
import { NoteBox } from '../../components/submission/SubmissionThread';
import { SyncLabel } from '../../components/SyncLabel';
import { isUnsent, isWaitingToSend, needsFisher } from '../../domain/submissions';
import { toBrisbaneDate } from '../../domain/time';
import { useOperations } from '../../hooks/useOperations';
import { useOutboxItems, useUserScope } from '../../hooks/useRuntime';
import { useSubmissions } from '../../hooks/useSubmissions';
import { useTimeText } from '../../hooks/useTimeText';
import { DeliveryStatus } from './DeliveryStatus';
import { SubmissionActions } from './SubmissionActions';

function isOutstanding(submission) {
  return isUnsent(submission) || submission.state === 'queried';
}

function OutboxCard({ submission, operation, onPress }) {
  const { formatDay } = useTimeText();
  const { state, receiptNo, submittedAt } = submission;
  const subtitle = receiptNo
    ? `${receiptNo} · ${formatDay(toBrisbaneDate(submittedAt))}`
    : undefined;
  return (
    <Card style={[styles.card, isOutstanding(submission) && styles.cardWithActions]}>
      <SubmissionRow submission={submission} subtitle={subtitle} onPress={onPress} />
      {isOutstanding(submission) && (
        <>
          {state === 'queried' && <NoteBox text={submission.officerNote} />}
          {state === 'failed' && <AppText color="danger">{submission.error}</AppText>}
          {isWaitingToSend(submission) && <DeliveryStatus item={submission} />}
          <SubmissionActions submission={submission} operation={operation} />
        </>
      )}
    </Card>
  );
}

function useItemsByFilter(submissions) {
  const archivedItems = useOutboxItems().filter((item) => item.isArchived);
  const needsYou = submissions.filter(needsFisher);
  const settledItems = submissions.filter((submission) => !isOutstanding(submission));
  return {
    all: [...needsYou, ...submissions.filter(isWaitingToSend), ...settledItems],
    needsYou,
    unsent: submissions.filter(isUnsent),
    ...(archivedItems.length > 0 && { archived: archivedItems.reverse() }),
  };
}

export function OutboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { sender } = useUserScope();
  const { query, submissions } = useSubmissions();
  const { operations } = useOperations();
  const itemsByFilter = useItemsByFilter(submissions);
  const [filter, setFilter] = useState('all');

  function getFilterLabel(name) {
    const count = name === 'all' ? 0 : itemsByFilter[name].length;
    return count > 0 ? `${t(`outbox.filters.${name}`)} · ${count}` : t(`outbox.filters.${name}`);
  }

  return (
    <ScreenFrame title={t('navigation.Outbox')} leading="menu">
      <ItemList
        hasOwnCards
        query={query}
        items={itemsByFilter[filter]}
        // Only the unfiltered list has older pages.
        {...(filter !== 'all' && { onEndReached: null })}
        onRefresh={() => sender.restart().then(() => query.refetch())}
        header={
          <>
            <ChipRow role="radiogroup">
              {Object.keys(itemsByFilter).map((name) => (
                <Chip
                  key={name}
                  label={getFilterLabel(name)}
                  isSelected={name === filter}
                  onPress={() => setFilter(name)}
                />
              ))}
            </ChipRow>
            <SyncLabel query={query} />
          </>
        }
        renderItem={(submission) => (
          <OutboxCard
            submission={submission}
            operation={operations.find(({ id }) => id === submission.operationId)}
            onPress={() => navigation.navigate('SubmissionDetail', { submissionId: submission.id })}
          />
        )}
        empty={
          <EmptyState
            icon="paper-plane-outline"
            title={t(`outbox.empty.${filter}.title`)}
            hint={t(`outbox.empty.${filter}.hint`)}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 2 },
  cardWithActions: { paddingBottom: 16 },
});
