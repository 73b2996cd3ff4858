import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';

export function AdminScreen() {
  const { t } = useTranslation();
  return <Screen title={t('navigation.Admin')} leading="menu" />;
}
