import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function NoticesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('navigation.Notices')} leading="menu" />;
}
