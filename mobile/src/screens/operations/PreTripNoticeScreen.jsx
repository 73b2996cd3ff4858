import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmissionFormScreen } from '../../components/form/SubmissionFormScreen';
import { KeyValueRow } from '../../components/KeyValueRow';
import { QueryFallback } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SubmissionContent } from '../../components/submission/SubmissionContent';
import {
  buildPreTripSubmission,
  buildPreTripValues,
  findUnsupportedPractice,
  listSupportedSymbols,
  preTripSchema,
} from '../../domain/preTripNotice';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useReference } from '../../hooks/useReference';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import { PreTripFields } from './PreTripFields';

function PreTripForm({ title }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { findSymbol } = useReference();
  const { vessels, primaryVessel, primaryLicence } = useAuthorities();
  const symbols = listSupportedSymbols(primaryLicence, findSymbol);
  const flow = useSubmissionForm({
    title,
    initialValues: buildPreTripValues({ primaryVessel, symbols, nowMs: clock.getNowMs() }),
    shouldRefreshDraft: true,
    buildSchema: () => preTripSchema,
    buildSubmissions: (values) => [buildPreTripSubmission(values, findSymbol(values.symbol))],
  });
  const unsupportedPractice = useWatch({
    control: flow.form.control,
    compute: (values) => findUnsupportedPractice(values, findSymbol(values.symbol)),
  });

  function getDisabledReason() {
    if (vessels.length === 0) return t('preTrip.errors.noBoat');
    if (symbols.length === 0) return t('preTrip.errors.noSymbol');
    return unsupportedPractice && t(`preTrip.errors.${unsupportedPractice}`);
  }

  const renderReview = ([notice]) => (
    <SubmissionContent submission={notice}>
      <KeyValueRow
        label={t('preTrip.boat')}
        value={vessels.find(({ id }) => id === notice.content.vesselId)?.name}
      />
    </SubmissionContent>
  );

  return (
    <SubmissionFormScreen
      flow={flow}
      reviewLabel={t('form.reviewNotice')}
      submitLabel={t('form.submitNotice')}
      disabledReason={getDisabledReason()}
      renderReview={renderReview}
    >
      <PreTripFields vessels={vessels} symbols={symbols} />
    </SubmissionFormScreen>
  );
}

export function PreTripNoticeScreen() {
  const { t } = useTranslation();
  const { query } = useAuthorities();
  const title = t('submission.kinds.pre_trip_notice');
  if (query.data) return <PreTripForm title={title} />;
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
