import { useTranslation } from 'react-i18next';
import { useReference } from '../hooks/useReference';
import { PhoneButton } from './PhoneButton';

export function PhoneFisheriesButton() {
  const { t } = useTranslation();
  const { contactPhone } = useReference();
  if (!contactPhone) return null;
  return (
    <PhoneButton
      phoneNumber={contactPhone}
      label={t('common.phoneFisheries')}
      fallbackText={t('common.phoneNumber', { phone: contactPhone })}
    />
  );
}
