import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SubmissionFormScreen } from '../../components/form/SubmissionFormScreen';
import { OperationGate } from '../../components/OperationGate';
import { SubmissionContent } from '../../components/submission/SubmissionContent';
import { TripCaption } from '../../components/TripCaption';
import {
  buildEffortDaySchema,
  buildEffortDaySubmission,
  buildEffortDayValues,
} from '../../domain/effortDayForm';
import { findEffortDay, getNextLogDate } from '../../domain/effortLog';
import { getTypedPositionValue } from '../../domain/positionValue';
import { areValuesEqual } from '../../hooks/useFormDraft';
import { useReference } from '../../hooks/useReference';
import { useRuntime } from '../../hooks/useRuntime';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import { FishingFields } from './FishingFields';
import { NoFishingFields } from './NoFishingFields';

/** Returns the route's `date`. A default is put in the route too, as a draft reopens from there. */
function useOpeningDate(operation) {
  const navigation = useNavigation();
  const { clock } = useRuntime();
  const routeDate = useRoute().params?.date;
  const date = routeDate ?? getNextLogDate(operation, clock.getNowMs());
  useEffect(() => {
    if (!routeDate) navigation.setParams({ date });
  }, [routeDate, date, navigation]);
  return date;
}

function EffortDayForm({ title, operation }) {
  const { t } = useTranslation();
  const symbol = useReference().findSymbol(operation.symbol);
  const openingDate = useOpeningDate(operation);
  const initialValues = buildEffortDayValues(operation, symbol, openingDate);
  const flow = useSubmissionForm({
    title,
    operationId: operation.id,
    draftKey: `${operation.id}/${openingDate}`,
    initialValues,
    shouldSaveDraft: (values) =>
      !areValuesEqual(
        { ...values, position: getTypedPositionValue(values.position) },
        initialValues,
      ),
    buildSchema: (nowMs) => buildEffortDaySchema(operation, nowMs),
    buildSubmissions: (values) => [buildEffortDaySubmission(operation, values)],
  });
  const [date, activity] = useWatch({ control: flow.form.control, name: ['date', 'activity'] });
  const revisionNote = findEffortDay(operation, date) && <Banner text={t('effort.replacesDay')} />;

  return (
    <SubmissionFormScreen
      flow={flow}
      reviewLabel={t('effort.review')}
      submitLabel={t('effort.submit')}
      renderReview={([day]) => (
        <>
          <TripCaption operation={operation} />
          {day.content.catch?.length === 0 && (
            <Banner
              tone="warning"
              title={t('effort.noCatch.title')}
              text={t('effort.noCatch.text')}
            />
          )}
          <SubmissionContent submission={day} />
          {revisionNote}
        </>
      )}
    >
      <TripCaption operation={operation} />
      <DateTimeField name="date" mode="date" label={t('submission.labels.date')} />
      {revisionNote}
      <ChoiceField
        name="activity"
        label={t('effort.activity')}
        options={[
          { value: 'fishing', label: t('effort.fished'), icon: 'fish-outline' },
          { value: 'no_fishing', label: t('submission.noFishing'), icon: 'pause-outline' },
        ]}
      />
      {activity === 'fishing' ? (
        <FishingFields operation={operation} symbol={symbol} date={date} />
      ) : (
        <NoFishingFields />
      )}
    </SubmissionFormScreen>
  );
}

/** Logs or revises one day. Route params: `operationId` and `date`, both optional. */
export function EffortDayScreen() {
  const { t } = useTranslation();
  const title = t('effort.formTitle');
  return (
    <OperationGate
      title={title}
      statuses={['active', 'landed']}
      unavailableHint={t('effort.unavailable')}
    >
      {(operation) => <EffortDayForm title={title} operation={operation} />}
    </OperationGate>
  );
}
