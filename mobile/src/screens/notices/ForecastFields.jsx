import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LandingPlaceField } from '../../components/form/LandingPlaceField';
import { needsAmendment } from '../../domain/quotaNotice';
import { NoticeLinesField, QuickTimeField, ReasonField } from './NoticeFields';

function PlaceChangeFields({ operation }) {
  const { t } = useTranslation();
  const landingPlace = useWatch({ name: 'landingPlace' });
  if (!needsAmendment('prior', landingPlace, operation)) return null;
  return (
    <>
      <Banner icon="swap-horizontal-outline" text={t('notices.placeChange', operation)} />
      <ReasonField label={t('notices.placeReason')} presetGroup="amendment" />
    </>
  );
}

export function PriorFields({ notice, onSwitchToEmergency }) {
  const { t } = useTranslation();
  return (
    <>
      <NoticeLinesField notice={notice} />
      <LandingPlaceField name="landingPlace" label={t('submission.labels.landingPlace')} />
      <PlaceChangeFields operation={notice.operation} />
      <QuickTimeField
        name="expectedLandAt"
        label={t('notices.expectedLandAt')}
        minuteOffsets={[75, 120, 240]}
      />
      <Button variant="link" label={t('notices.switchToEmergency')} onPress={onSwitchToEmergency} />
    </>
  );
}

export function EmergencyFields({ notice }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="warning" title={t('notices.notDistress')} text={t('notices.notDistressHint')} />
      <ReasonField label={t('notices.emergencyReason')} presetGroup="emergency" />
      <QuickTimeField
        name="expectedLandAt"
        label={t('notices.expectedLandAt')}
        minuteOffsets={[0, 15, 30]}
      />
      <LandingPlaceField name="landingPlace" label={t('submission.labels.landingPlace')} />
      <NoticeLinesField notice={notice} />
    </>
  );
}
