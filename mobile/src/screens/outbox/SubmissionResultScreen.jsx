import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { FlagBanners } from '../../components/submission/Flags';
import { ShareReceiptButton } from '../../components/submission/ShareReceiptButton';
import { SubmissionContent } from '../../components/submission/SubmissionContent';
import { getSubmissionKind, isReceived } from '../../domain/submissions';
import { useSubmission } from '../../hooks/useSubmission';
import { useTimeText } from '../../hooks/useTimeText';
import { DisposalMailStates } from '../disposal/DisposalMailStates';
import { DeadlineBanner } from './DeadlineBanner';
import { DeliveryStatus } from './DeliveryStatus';
import { getResendRoute } from './SubmissionActions';

const OUTCOME_APPEARANCES = {
  received: { icon: 'checkmark-circle', tone: 'success' },
  sending: { icon: 'cloud-upload-outline', tone: 'warning' },
  queued: { icon: 'cloud-offline-outline', tone: 'warning' },
  failed: { icon: 'close-circle', tone: 'danger' },
};

function Outcome({ submission, outcome }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeText();
  const title = t(`outbox.result.${outcome}.title`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function getHint() {
    if (outcome === 'received') return formatDayAndTime(submission.receivedAt);
    return outcome === 'failed' ? submission.error : t(`outbox.result.${outcome}.hint`);
  }
  return <EmptyState {...OUTCOME_APPEARANCES[outcome]} title={title} hint={getHint()} />;
}

/** Follows a submission from the moment it is saved, and changes when its receipt arrives. */
export function SubmissionResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { submission } = useSubmission(route.params.submissionId);
  if (!submission) return null;
  const outcome = isReceived(submission) ? 'received' : submission.state;

  const footer =
    outcome === 'failed' ? (
      <Button
        label={t('outbox.fix')}
        onPress={() => navigation.replace(...getResendRoute(submission))}
      />
    ) : (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    );

  return (
    <Screen
      title={t(`submission.kinds.${getSubmissionKind(submission)}`)}
      leading="close"
      footer={footer}
    >
      <Outcome submission={submission} outcome={outcome} />
      {outcome === 'received' && (
        <Card accessible style={styles.centredCard}>
          <AppText variant="secondary" color="textMuted">
            {t('submission.labels.receiptNo')}
          </AppText>
          <AppText variant="figure" maxScale={1.3} selectable>
            {submission.receiptNo}
          </AppText>
        </Card>
      )}
      {outcome === 'queued' && <DeliveryStatus item={submission} style={styles.status} />}
      {['queued', 'failed'].includes(outcome) && <DeadlineBanner submission={submission} />}
      <FlagBanners flags={submission.flags} />
      <SubmissionContent submission={submission} />
      {submission.entityType === 'disposal_record' && (
        <DisposalMailStates submission={submission} />
      )}
      {outcome === 'received' && <ShareReceiptButton submission={submission} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centredCard: { alignItems: 'center', gap: 4 },
  status: { marginTop: -16, marginBottom: 4, textAlign: 'center' },
});
