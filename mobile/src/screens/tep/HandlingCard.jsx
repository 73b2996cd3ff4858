import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

export function HandlingCard({ species }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="title" role="heading">
        {t('tep.species.handling')}
      </AppText>
      <AppText selectable>{species.handlingInstructions}</AppText>
    </Card>
  );
}
