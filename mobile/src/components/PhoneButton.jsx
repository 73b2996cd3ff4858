import { useState } from 'react';
import { Linking } from 'react-native';
import { Banner } from './Banner';
import { Button } from './Button';

/** Dials `phoneNumber`. On a device that cannot make calls, it shows `fallbackText`. */
export function PhoneButton({ phoneNumber, label, fallbackText }) {
  const [hasDialFailed, setHasDialFailed] = useState(false);
  if (hasDialFailed) return <Banner icon="call-outline" text={fallbackText} />;
  const dialNumber = () =>
    Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`).catch(() =>
      setHasDialFailed(true),
    );
  return <Button variant="outline" icon="call-outline" label={label} onPress={dialNumber} />;
}
