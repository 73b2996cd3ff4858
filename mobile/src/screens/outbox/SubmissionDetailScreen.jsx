import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { RowCard } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { FlagBanners } from '../../components/submission/Flags';
import { ShareReceiptButton } from '../../components/submission/ShareReceiptButton';
import { SubmissionContent } from '../../components/submission/SubmissionContent';
import { SubmissionRow } from '../../components/submission/SubmissionRow';
import { SubmissionThread } from '../../components/submission/SubmissionThread';
import { findAdjacentVersions } from '../../domain/operations';
import { getSubmissionKind, isReceived, isUnsent, isWaitingToSend } from '../../domain/submissions';
import { useSubmission } from '../../hooks/useSubmission';
import { useTimeText } from '../../hooks/useTimeText';
import { DisposalMailStates } from '../disposal/DisposalMailStates';
import { DeadlineBanner } from './DeadlineBanner';
import { DeliveryStatus } from './DeliveryStatus';
import { SubmissionActions } from './SubmissionActions';

function DeliveryCard({ submission }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeText();
  const { vessel, submittedAt, receivedAt, receiptNo } = submission;
  return (
    <Card style={styles.deliveryCard}>
      <SubmissionRow submission={submission} subtitle={vessel?.name ?? ''} />
      {isReceived(submission) && (
        <KeyValueRow label={t('submission.labels.receiptNo')} value={receiptNo} />
      )}
      <KeyValueRow
        label={t('submission.labels.submittedAt')}
        value={formatDayAndTime(submittedAt)}
      />
      {isReceived(submission) && (
        <KeyValueRow
          label={t('submission.labels.receivedAt')}
          value={formatDayAndTime(receivedAt)}
        />
      )}
      {isUnsent(submission) && isWaitingToSend(submission) && <DeliveryStatus item={submission} />}
    </Card>
  );
}

export function SubmissionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, submission, operation } = useSubmission(route.params.submissionId);
  if (!submission) {
    return (
      <Screen title={t('outbox.detail.title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { earlierVersion, laterVersion } = findAdjacentVersions(submission, operation);
  const otherVersions = [laterVersion, earlierVersion].filter(Boolean);
  const openVersion = ({ id }) => navigation.push('SubmissionDetail', { submissionId: id });

  return (
    <Screen title={t(`submission.kinds.${getSubmissionKind(submission)}`)}>
      <DeliveryCard submission={submission} />
      {submission.state === 'failed' && (
        <Banner tone="danger" title={t('form.refused')} text={submission.error} />
      )}
      {isUnsent(submission) && <DeadlineBanner submission={submission} />}
      {(laterVersion || submission.supersededById) && <Banner text={t('outbox.detail.replaced')} />}
      {submission.entityType === 'tep_report' && submission.state !== 'failed' && (
        <Banner tone="neutral" text={t('outbox.detail.viewOnly')} />
      )}
      {submission.events.length > 0 && <SubmissionThread events={submission.events} />}
      <SubmissionActions submission={submission} operation={operation} />
      <FlagBanners flags={submission.flags} />
      <SubmissionContent submission={submission} />
      {submission.entityType === 'disposal_record' && (
        <DisposalMailStates submission={submission} />
      )}
      {isReceived(submission) && <ShareReceiptButton submission={submission} />}
      {otherVersions.length > 0 && (
        <>
          <SectionTitle>{t('outbox.detail.versions')}</SectionTitle>
          <RowCard>
            {otherVersions.map((version) => (
              <SubmissionRow
                key={version.id}
                submission={version}
                onPress={() => openVersion(version)}
              />
            ))}
          </RowCard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ deliveryCard: { paddingTop: 4 } });
