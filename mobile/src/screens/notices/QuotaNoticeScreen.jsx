import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SubmissionFormScreen } from '../../components/form/SubmissionFormScreen';
import { OperationGate } from '../../components/OperationGate';
import { TripCaption } from '../../components/TripCaption';
import { buildQuotaNoticeValues } from '../../domain/noticePrefill';
import {
  buildQuotaNoticeSchema,
  buildQuotaNoticeSubmissions,
  STATUSES_BY_KIND,
} from '../../domain/quotaNotice';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import { EmergencyFields, PriorFields } from './ForecastFields';
import { QuotaNoticeReview } from './QuotaNoticeReview';
import { RetainedFields, WeightFields } from './WeightFields';

const FIELDS_BY_KIND = {
  prior: PriorFields,
  emergency: EmergencyFields,
  weight: WeightFields,
  retained: RetainedFields,
};

function QuotaNoticeForm({ title, notice, carriedOver }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const navigation = useNavigation();
  const { kind, operation, supersedesId } = notice;
  const flow = useSubmissionForm({
    title,
    operationId: operation.id,
    // Values that are carried over must not be replaced by an older draft.
    draftKey: [operation.id, kind, supersedesId, carriedOver?.atMs].join('/'),
    initialValues: { ...buildQuotaNoticeValues(notice, clock.getNowMs()), ...carriedOver?.values },
    shouldRefreshDraft: true,
    buildSchema: (nowMs) => buildQuotaNoticeSchema(notice, nowMs),
    buildSubmissions: (values) => buildQuotaNoticeSubmissions(notice, values),
  });

  function switchToEmergency() {
    const values = flow.form.getValues();
    navigation.replace('QuotaNotice', {
      kind: 'emergency',
      operationId: operation.id,
      carriedOver: { values, atMs: clock.getNowMs() },
    });
    flow.discardDraft();
  }

  const Fields = FIELDS_BY_KIND[kind];
  return (
    <SubmissionFormScreen
      flow={flow}
      reviewLabel={t('form.reviewNotice')}
      submitLabel={t('form.submitNotice')}
      renderReview={(submissions) => (
        <QuotaNoticeReview submissions={submissions} operation={operation} />
      )}
    >
      <TripCaption operation={operation} />
      <Fields notice={notice} onSwitchToEmergency={switchToEmergency} />
    </SubmissionFormScreen>
  );
}

/** Route parameters: `kind`, and optionally `operationId` and, for a correction, `supersedesId`. */
export function QuotaNoticeScreen({ route }) {
  const { t } = useTranslation();
  const { kind, supersedesId, carriedOver } = route.params;
  const title = t(supersedesId ? `notices.correct.${kind}` : `submission.kinds.${kind}`);
  return (
    <OperationGate
      // A tapped reminder changes the parameters of an open form, which must then start anew.
      key={JSON.stringify(route.params)}
      title={title}
      statuses={STATUSES_BY_KIND[kind]}
      unavailableHint={t(`notices.unavailable.${kind}`)}
    >
      {(operation) => (
        <QuotaNoticeForm
          title={title}
          notice={{ kind, operation, supersedesId }}
          carriedOver={carriedOver}
        />
      )}
    </OperationGate>
  );
}
