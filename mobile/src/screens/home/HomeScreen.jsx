import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ManualReportBanner } from '../tracker/ManualReportBanner';
import { TrackerChip } from '../tracker/TrackerChip';
import { ShortcutGrid } from './ShortcutGrid';

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.Home')} leading="menu" trailing={<TrackerChip />}>
      <ManualReportBanner />
      <ShortcutGrid />
    </Screen>
  );
}
