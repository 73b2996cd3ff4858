import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PhoneButton } from '../../components/PhoneButton';
import { listPhoneNumbers } from '../../domain/tepSpecies';

const NO_BREAK_SPACE = '\u00a0';

export function HandlingCard({ species }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="title" role="heading">
        {t('tep.species.handling')}
      </AppText>
      <AppText selectable>{species.handlingInstructions}</AppText>
      {listPhoneNumbers(species.handlingInstructions).map((phoneNumber) => (
        <PhoneButton
          key={phoneNumber}
          phoneNumber={phoneNumber}
          label={t('tep.species.call', { phoneNumber: phoneNumber.replace(/ /g, NO_BREAK_SPACE) })}
          fallbackText={t('tep.species.callFailed', { phoneNumber })}
        />
      ))}
    </Card>
  );
}
