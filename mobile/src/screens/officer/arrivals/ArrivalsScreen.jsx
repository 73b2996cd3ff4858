import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';

export function ArrivalsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('navigation.Arrivals')} leading="menu" />;
}
