import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { LandingPlaceField } from '../../components/form/LandingPlaceField';
import { SwitchField } from '../../components/form/SwitchField';
import { getRecentlyRetainedWeights } from '../../domain/noticePrefill';
import { useOperations } from '../../hooks/useOperations';
import { useWeightListFormatter } from '../../hooks/useWeightListFormatter';
import { NoticeLinesField, QuickTimeField, ReasonField } from './NoticeFields';

/** Retained fish has already counted towards quota, and must not be weighed in again. */
function RetainedBanners({ operation }) {
  const { t } = useTranslation();
  const formatWeightList = useWeightListFormatter();
  const { operations } = useOperations();
  const describeWeights = (weights) =>
    formatWeightList([...weights].map(([species, weightKg]) => ({ species, weightKg })));

  return Object.entries(getRecentlyRetainedWeights(operation, operations))
    .filter(([, weights]) => weights.size > 0)
    .map(([trip, weights]) => (
      <Banner
        key={trip}
        icon="snow-outline"
        title={t(`notices.retainedOn.${trip}`, { weights: describeWeights(weights) })}
        text={t('notices.retainedOn.hint')}
      />
    ));
}

function CorrectionReasonField({ notice }) {
  const { t } = useTranslation();
  return notice.supersedesId ? (
    <ReasonField label={t('notices.correctionReason')} presetGroup="correction" />
  ) : null;
}

export function WeightFields({ notice }) {
  const { t } = useTranslation();
  const isNilCatch = useWatch({ name: 'nilCatch' });
  const canBeNil =
    isNilCatch || notice.operation.status === 'active' || Boolean(notice.supersedesId);
  return (
    <>
      {!isNilCatch && <NoticeLinesField notice={notice} />}
      <RetainedBanners operation={notice.operation} />
      {canBeNil && (
        <SwitchField
          name="nilCatch"
          label={t('submission.nilCatch')}
          hint={t('notices.nilCatchHint')}
        />
      )}
      <CorrectionReasonField notice={notice} />
      <LandingPlaceField name="landingPlace" label={t('submission.labels.landingPlace')} />
      <QuickTimeField name="landedAt" label={t('notices.landedAt')} minuteOffsets={[0, -30, -60]} />
    </>
  );
}

export function RetainedFields({ notice }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner icon="snow-outline" text={t('notices.retainedHint')} />
      <NoticeLinesField notice={notice} />
      <CorrectionReasonField notice={notice} />
      <LandingPlaceField name="landingPlace" label={t('submission.labels.landingPlace')} />
    </>
  );
}
