import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { ListRow } from '../../components/ListRow';

const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';
const MIN_EXACT_ALARM_API_LEVEL = 31;

export function hasExactAlarmSetting() {
  return Platform.OS === 'android' && Platform.Version >= MIN_EXACT_ALARM_API_LEVEL;
}

/** Opens Android's exact alarm setting. expo-notifications cannot read it, so no state is shown. */
export function ExactAlarmRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="alarm-outline"
      title={t('settings.permissions.exactAlarms.title')}
      subtitle={t('settings.permissions.exactAlarms.hint')}
      onPress={() =>
        Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION).catch(() => Linking.openSettings())
      }
    />
  );
}
