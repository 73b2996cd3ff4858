import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { LandingPlaceField } from '../../components/form/LandingPlaceField';
import { SubmissionFormScreen } from '../../components/form/SubmissionFormScreen';
import { Icon } from '../../components/Icon';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow, RowCard } from '../../components/ListRow';
import { OperationGate } from '../../components/OperationGate';
import { SubmissionContent } from '../../components/submission/SubmissionContent';
import { TripCaption } from '../../components/TripCaption';
import {
  buildAmendingSchema,
  buildAmendingSubmission,
  buildAmendingValues,
} from '../../domain/amendingNotice';
import { hasPriorLeadTime } from '../../domain/quotaNotice';
import { toMs } from '../../domain/time';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import { useTimeText } from '../../hooks/useTimeText';
import { QuickTimeField, ReasonField } from './NoticeFields';

function AmendmentReview({ notice, operation }) {
  const { t } = useTranslation();
  const content = { ...notice.content, oldPlace: operation.landingPlace };
  return (
    <>
      <SubmissionContent submission={{ ...notice, content }}>
        <KeyValueRow
          label={t('notices.review.trip')}
          value={`${operation.vesselName} · ${operation.symbol}`}
        />
      </SubmissionContent>
      {!hasPriorLeadTime(content.newExpectedAt, toMs(notice.submittedAt)) && (
        <Banner tone="warning" text={t('notices.review.shortAmendment')} />
      )}
    </>
  );
}

function AmendingNoticeForm({ title, operation }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { formatDayAndTime } = useTimeText();
  const { landingPlace, expectedLandAt } = operation;
  const flow = useSubmissionForm({
    title,
    operationId: operation.id,
    initialValues: buildAmendingValues(operation, clock.getNowMs()),
    shouldRefreshDraft: true,
    buildSchema: buildAmendingSchema,
    buildSubmissions: (values) => [buildAmendingSubmission(operation, values)],
  });
  const expectedText = expectedLandAt && formatDayAndTime(expectedLandAt, { isMidSentence: true });

  return (
    <SubmissionFormScreen
      flow={flow}
      reviewLabel={t('form.reviewNotice')}
      submitLabel={t('form.submitNotice')}
      renderReview={([notice]) => <AmendmentReview notice={notice} operation={operation} />}
    >
      <TripCaption operation={operation} />
      <RowCard>
        <ListRow
          icon="location-outline"
          title={[landingPlace, expectedText].filter(Boolean).join(' · ')}
          subtitle={t('notices.currentPlace')}
        />
      </RowCard>
      <Icon name="arrow-down" style={styles.arrow} />
      <LandingPlaceField
        name="newPlace"
        label={t('notices.newPlace')}
        currentPlace={landingPlace}
        quickCount={3}
      />
      <QuickTimeField
        name="newExpectedAt"
        label={t('notices.newExpectedAt')}
        minuteOffsets={[75, 120, 240]}
      />
      <ReasonField label={t('submission.labels.reason')} presetGroup="amendment" />
    </SubmissionFormScreen>
  );
}

export function AmendingNoticeScreen() {
  const { t } = useTranslation();
  const title = t('submission.kinds.amending_notice');
  return (
    <OperationGate
      title={title}
      statuses={['active']}
      unavailableHint={t('notices.unavailable.amending_notice')}
    >
      {(operation) => <AmendingNoticeForm title={title} operation={operation} />}
    </OperationGate>
  );
}

const styles = StyleSheet.create({ arrow: { alignSelf: 'center', marginBottom: -12 } });
