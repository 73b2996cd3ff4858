import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SubmissionFormScreen } from '../../components/form/SubmissionFormScreen';
import { OperationGate } from '../../components/OperationGate';
import { Screen } from '../../components/Screen';
import { TripCaption } from '../../components/TripCaption';
import { getLandedWeights, getRetainedWeights } from '../../domain/disposal';
import {
  buildDisposalSchema,
  buildDisposalSubmission,
  buildInitialDisposalValues,
} from '../../domain/disposalForm';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useOperations } from '../../hooks/useOperations';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import { NextActionButton } from '../trips/NextActionButton';
import { CorrectWeightButton } from './CorrectWeightButton';
import { DisposalFields } from './DisposalFields';
import { DisposalReview } from './DisposalReview';
import { RetainedOnlyNote } from './RetainedOnlyNote';

function DisposalForm({ title, operation }) {
  const { t } = useTranslation();
  const landedWeights = getLandedWeights(operation);
  const flow = useSubmissionForm({
    title,
    operationId: operation.id,
    initialValues: buildInitialDisposalValues(landedWeights, getRetainedWeights(operation)),
    buildSchema: () => buildDisposalSchema(landedWeights),
    buildSubmissions: (values) => [buildDisposalSubmission(operation, values)],
  });
  return (
    <SubmissionFormScreen
      flow={flow}
      reviewLabel={t('disposal.review')}
      submitLabel={t('disposal.submit')}
      renderReview={([record]) => <DisposalReview operation={operation} record={record} />}
    >
      <TripCaption operation={operation} />
      <DisposalFields landedWeights={landedWeights} />
      <RetainedOnlyNote operation={operation} />
      <CorrectWeightButton operation={operation} />
    </SubmissionFormScreen>
  );
}

function NotLandedScreen({ title, operation }) {
  const { t } = useTranslation();
  const { ineligibilityCause } = useAuthorities();
  return (
    <Screen title={title}>
      <TripCaption operation={operation} />
      <EmptyState
        icon="scale-outline"
        title={t('disposal.notLanded.title')}
        hint={t('disposal.notLanded.hint')}
      >
        {!ineligibilityCause && <NextActionButton operation={operation} />}
      </EmptyState>
    </Screen>
  );
}

/** The record of the route's `operationId`, or else of the newest landed operation. */
export function DisposalScreen({ route }) {
  const { t } = useTranslation();
  const { operations } = useOperations();
  const title = t('submission.kinds.disposal_record');
  const hasLandedOperation = operations.some(({ status }) => status === 'landed');
  const statuses =
    hasLandedOperation && !route.params?.operationId ? ['landed'] : ['landed', 'active'];
  return (
    <OperationGate title={title} statuses={statuses} unavailableHint={t('disposal.unavailable')}>
      {(operation) =>
        operation.status === 'active' ? (
          <NotLandedScreen title={title} operation={operation} />
        ) : (
          <DisposalForm title={title} operation={operation} />
        )
      }
    </OperationGate>
  );
}
