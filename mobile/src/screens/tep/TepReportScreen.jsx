import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SubmissionFormScreen } from '../../components/form/SubmissionFormScreen';
import { KeyValueRow } from '../../components/KeyValueRow';
import { SubmissionContent } from '../../components/submission/SubmissionContent';
import {
  buildTepReportSchema,
  buildTepReportSubmission,
  buildTepReportValues,
  NO_OPERATION,
} from '../../domain/tepReport';
import { toBrisbaneDate } from '../../domain/time';
import { useOperations } from '../../hooks/useOperations';
import { useReference } from '../../hooks/useReference';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import { useTimeText } from '../../hooks/useTimeText';
import { TepReportFields } from './TepReportFields';

export function TepReportScreen({ route }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { findTepSpecies } = useReference();
  const { formatAge, formatDay } = useTimeText();
  const { speciesId = null, operationId } = route.params ?? {};
  const openOperations = useOperations().operations.filter(({ status }) => status !== 'closed');
  const flow = useSubmissionForm({
    title: t('submission.kinds.tep_report'),
    operationId,
    draftKey: speciesId,
    initialValues: buildTepReportValues({
      species: findTepSpecies(speciesId),
      operationId,
      openOperations,
      nowMs: clock.getNowMs(),
    }),
    buildSchema: (nowMs) => buildTepReportSchema(nowMs, openOperations),
    buildSubmissions: (values) => [buildTepReportSubmission(values)],
  });

  const tripOptions = [
    ...openOperations.map(({ id, vesselName, departAt }) => ({
      value: id,
      label: `${vesselName} · ${formatDay(toBrisbaneDate(departAt))}`,
    })),
    { value: NO_OPERATION, label: t('tep.report.noTrip') },
  ];

  const renderReview = ([report]) => (
    <>
      {report.content.at === flow.resumedDraft?.values.at && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('tep.report.draftTime.title', { age: formatAge(report.content.at) })}
          text={t('tep.report.draftTime.text')}
        />
      )}
      <SubmissionContent submission={report}>
        <KeyValueRow
          label={t('tep.report.trip')}
          value={
            tripOptions.find(({ value }) => value === (report.operationId ?? NO_OPERATION))?.label
          }
        />
      </SubmissionContent>
      <Banner tone="neutral" text={t('tep.report.lockNote')} />
    </>
  );

  return (
    <SubmissionFormScreen
      flow={flow}
      reviewLabel={t('tep.report.review')}
      submitLabel={t('tep.report.submit')}
      renderReview={renderReview}
    >
      <TepReportFields tripOptions={tripOptions} />
    </SubmissionFormScreen>
  );
}
