import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListRow, RowCard } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { FlagBanners } from '../../../components/submission/Flags';
import { ShareReceiptButton } from '../../../components/submission/ShareReceiptButton';
import { SubmissionContent } from '../../../components/submission/SubmissionContent';
import { SubmissionThread } from '../../../components/submission/SubmissionThread';
import { useSubmissionDescriber } from '../../../components/submission/useSubmissionDescriber';
import { TripTimeline } from '../../../components/TripTimeline';
import { getSubmissionKind } from '../../../domain/submissions';
import { MS_PER_MINUTE, toMs } from '../../../domain/time';
import { useTimeText } from '../../../hooks/useTimeText';
import { ReviewStatePill } from './ReviewStatePill';

function TitleCard({ submission }) {
  const { title, icon } = useSubmissionDescriber()(submission);
  const { vessel, fisherName } = submission;
  return (
    <Card style={styles.titleCard}>
      <ListRow
        icon={icon}
        tone={getSubmissionKind(submission) === 'emergency' ? 'danger' : 'info'}
        title={title}
        subtitle={vessel ? `${vessel.name} ${vessel.mark}` : fisherName}
      >
        <ReviewStatePill submission={submission} />
      </ListRow>
    </Card>
  );
}

function ReceiptCard({ submission }) {
  const { t } = useTranslation();
  const { formatFullTime, formatDuration } = useTimeText();
  const navigation = useNavigation();
  const { fisherName, licenceNumber, operation, receiptNo, submittedAt, receivedAt } = submission;
  const delayMs = toMs(receivedAt) - toMs(submittedAt);
  return (
    <Card>
      <KeyValueRow label={t('submission.labels.fisher')} value={fisherName} />
      <KeyValueRow label={t('submission.labels.licence')} value={licenceNumber} />
      {operation && (
        <Button
          variant="link"
          icon="id-card-outline"
          label={t('inbox.detail.openLicence')}
          onPress={() => navigation.navigate('LicenceDetail', { licenceId: operation.licenceId })}
        />
      )}
      <Divider />
      <KeyValueRow label={t('submission.labels.receiptNo')} value={receiptNo} />
      <KeyValueRow label={t('submission.labels.submittedAt')} value={formatFullTime(submittedAt)} />
      <KeyValueRow label={t('submission.labels.receivedAt')} value={formatFullTime(receivedAt)} />
      {delayMs >= MS_PER_MINUTE && (
        <KeyValueRow label={t('inbox.detail.delay')} value={formatDuration(delayMs)} />
      )}
    </Card>
  );
}

function VersionList({ submission, onOpenSubmission }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeText();
  const describeSubmission = useSubmissionDescriber();
  return (
    <RowCard>
      {submission.versions.map((version, index) => {
        const isShown = version.id === submission.id;
        const titleKey = version.supersededById ? 'replacedVersion' : 'currentVersion';
        const time = isShown
          ? t('inbox.detail.shownVersion')
          : formatDayAndTime(version.receivedAt);
        return (
          <ListRow
            key={version.id}
            icon={version.supersededById ? 'archive-outline' : 'checkmark-circle-outline'}
            tone={version.supersededById ? 'neutral' : 'success'}
            title={t(`inbox.detail.${titleKey}`, { number: index + 1 })}
            subtitle={`${describeSubmission(version).summary} · ${time}`}
            onPress={isShown ? undefined : () => onOpenSubmission(version.id)}
          />
        );
      })}
    </RowCard>
  );
}

/** Everything that Fisheries holds about one submission. Nothing in it can be edited. */
export function SubmissionReview({ submission, onOpenSubmission }) {
  const { t } = useTranslation();
  const { versions, events, operation, supersededById } = submission;
  const openOtherSubmission = ({ id }) => id !== submission.id && onOpenSubmission(id);
  return (
    <>
      <TitleCard submission={submission} />
      {supersededById && (
        <Banner
          text={t('inbox.detail.replaced')}
          onPress={() => onOpenSubmission(versions[versions.length - 1]?.id ?? supersededById)}
        />
      )}
      <FlagBanners flags={submission.flags} />
      <SubmissionContent submission={submission} hasFullTimes />
      {events.length > 0 && (
        <>
          <SectionTitle>{t('inbox.detail.thread')}</SectionTitle>
          <SubmissionThread events={events} />
        </>
      )}
      <SectionTitle>{t('inbox.detail.receipt')}</SectionTitle>
      <ReceiptCard submission={submission} />
      <ShareReceiptButton submission={submission} label={t('inbox.detail.share')} />
      {versions.length > 1 && (
        <>
          <SectionTitle>{t('inbox.detail.versions')}</SectionTitle>
          <VersionList submission={submission} onOpenSubmission={onOpenSubmission} />
        </>
      )}
      {operation && (
        <>
          <SectionTitle>{t('inbox.detail.trip')}</SectionTitle>
          <TripTimeline operation={operation} onOpenSubmission={openOtherSubmission} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ titleCard: { paddingVertical: 4 } });
