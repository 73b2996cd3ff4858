import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useReference } from '../hooks/useReference';
import { Banner } from './Banner';
import { Button } from './Button';

/** Dials Fisheries. On a device that cannot make calls, it shows the number. */
export function PhoneFisheriesButton() {
  const { t } = useTranslation();
  const { contactPhone } = useReference();
  const [hasDialFailed, setHasDialFailed] = useState(false);
  if (!contactPhone) return null;
  if (hasDialFailed) {
    return <Banner icon="call-outline" text={t('common.phoneNumber', { phone: contactPhone })} />;
  }
  const dial = () =>
    Linking.openURL(`tel:${contactPhone.replace(/[^\d+]/g, '')}`).catch(() =>
      setHasDialFailed(true),
    );
  return (
    <Button
      variant="outline"
      icon="call-outline"
      label={t('common.phoneFisheries')}
      onPress={dial}
    />
  );
}
