import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';

export function InboxScreen() {
  const { t } = useTranslation();
  return <Screen title={t('navigation.Inbox')} leading="menu" />;
}
