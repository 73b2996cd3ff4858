import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DateTimeField } from '../../components/form/DateTimeField';
import { buildQuickTime } from '../../components/form/quickTimes';
import { SubmissionFormScreen } from '../../components/form/SubmissionFormScreen';
import { TextField } from '../../components/form/TextField';
import { PhoneFisheriesButton } from '../../components/PhoneFisheriesButton';
import { PositionField } from '../../components/position/PositionField';
import { Screen } from '../../components/Screen';
import {
  buildManualReportSchema,
  buildManualReportSubmission,
  buildManualReportValues,
  hasManualReportInput,
  isReportTimeOld,
} from '../../domain/manualReportForm';
import { findLastKnownPosition } from '../../domain/manualReports';
import { MS_PER_MINUTE } from '../../domain/time';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useManualReports } from '../../hooks/useManualReports';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import { useTimeText } from '../../hooks/useTimeText';

const QUICK_TIME_AGES_MINUTES = [15, 30];

/** The position sets the report's time, and stays current, until the fisher chooses a time. */
function ReportPositionField({ previous, isResend }) {
  const { getValues, setValue } = useFormContext();
  const [at, automaticAt] = useWatch({ name: ['at', 'automaticAt'] });

  function followPosition(takenAt) {
    if (getValues('at') !== getValues('automaticAt')) return;
    setValue('automaticAt', takenAt);
    setValue('at', takenAt);
  }

  return (
    <PositionField
      name="position"
      shouldLocateOnOpen
      shouldReplaceOldFix={!isResend && at === automaticAt}
      onFixTaken={followPosition}
      onEdited={isResend ? undefined : followPosition}
      previous={previous}
      at={at}
    />
  );
}

/** The form has no review step, so a time from a draft or an idle form is pointed out here. */
function OldTimeWarning({ nowMs }) {
  const { t } = useTranslation();
  const { formatAge } = useTimeText();
  const at = useWatch({ name: 'at' });
  if (!isReportTimeOld(at, nowMs)) return null;
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t('tracker.form.oldTime.title', { age: formatAge(at) })}
      text={t('tracker.form.oldTime.text')}
    />
  );
}

function ManualReportForm({ vessel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tracker, lastReport, restriction, nowMs } = useManualReports(vessel);
  const title = t('tracker.form.title');
  const flow = useSubmissionForm({
    title,
    initialValues: buildManualReportValues(nowMs),
    shouldSaveDraft: hasManualReportInput,
    buildSchema: buildManualReportSchema,
    buildSubmissions: (values) => [buildManualReportSubmission(vessel.id, values)],
  });
  const isResend = Boolean(flow.resentItem);

  if (restriction === 'reporting' && !isResend) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="radio-outline"
          tone="success"
          title={t('tracker.form.notNeeded')}
          hint={t('tracker.restrictions.reporting')}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  const quickTimes = [
    buildQuickTime(t('tracker.form.now'), 0),
    ...QUICK_TIME_AGES_MINUTES.map((minutes) =>
      buildQuickTime(t('tracker.form.minutesAgo', { minutes }), -minutes * MS_PER_MINUTE),
    ),
  ];
  return (
    <SubmissionFormScreen flow={flow} submitLabel={t('tracker.form.submit')}>
      <AppText variant="secondary" color="textMuted">
        {t('tracker.vesselWithMark', vessel)}
      </AppText>
      <OldTimeWarning nowMs={nowMs} />
      <ReportPositionField
        previous={findLastKnownPosition(tracker, lastReport)}
        isResend={isResend}
      />
      <DateTimeField name="at" label={t('tracker.form.at')} quickChoices={quickTimes} />
      <TextField
        name="note"
        label={t('tracker.form.note')}
        placeholder={t('tracker.form.notePlaceholder')}
        multiline
      />
    </SubmissionFormScreen>
  );
}

export function ManualReportScreen() {
  const { t } = useTranslation();
  const { primaryVessel } = useAuthorities();
  if (primaryVessel) return <ManualReportForm vessel={primaryVessel} />;
  return (
    <Screen title={t('tracker.form.title')}>
      <EmptyState
        icon="boat-outline"
        title={t('tracker.form.noPrimaryBoat')}
        hint={t('tracker.restrictions.not_primary')}
      >
        <PhoneFisheriesButton />
      </EmptyState>
    </Screen>
  );
}
