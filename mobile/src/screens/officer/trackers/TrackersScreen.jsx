import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';

export function TrackersScreen() {
  const { t } = useTranslation();
  return <Screen title={t('navigation.Trackers')} leading="menu" />;
}
