import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { FormField } from '../../components/form/FormField';
import { ListRow, RowCard } from '../../components/ListRow';
import { LogOutSheet } from '../../components/LogOutSheet';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings, useUserScope } from '../../hooks/useRuntime';
import { ExactAlarmRow, hasExactAlarmSetting } from './ExactAlarmRow';
import { PermissionRow } from './PermissionRow';

const APPEARANCE_BY_NAME = { system: 'system', light: 'light', dark: 'dark' };
const TEXT_SCALE_BY_NAME = { standard: 1, large: 1.2, largest: 1.5 };

/** Chips that set the setting `settingName` to one of the values of `valueByName`. */
function SettingChoice({ settingName, valueByName }) {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const label = t(`settings.${settingName}.label`);
  return (
    <FormField label={label} hint={t(`settings.${settingName}.hint`)}>
      <ChipRow role="radiogroup" aria-label={label}>
        {Object.entries(valueByName).map(([name, value]) => (
          <Chip
            key={name}
            label={t(`settings.${settingName}.options.${name}`)}
            isSelected={settings[settingName] === value}
            onPress={() => updateSettings({ [settingName]: value })}
          />
        ))}
      </ChipRow>
    </FormField>
  );
}

function FisherSettings() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <Card>
        <SwitchRow
          label={t('settings.reminders.label')}
          hint={t('settings.reminders.hint')}
          value={settings.areRemindersEnabled}
          onValueChange={(areRemindersEnabled) => updateSettings({ areRemindersEnabled })}
        />
      </Card>
      <SectionTitle>{t('settings.permissions.title')}</SectionTitle>
      <RowCard>
        <PermissionRow serviceName="notifications" icon="notifications-outline" />
        {hasExactAlarmSetting() && <ExactAlarmRow />}
        <PermissionRow serviceName="location" icon="location-outline" />
      </RowCard>
    </>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useUserScope();
  const [isLogOutOpen, setIsLogOutOpen] = useState(false);
  return (
    <Screen title={t('navigation.Settings')}>
      <Card>
        <SettingChoice settingName="appearance" valueByName={APPEARANCE_BY_NAME} />
        <Divider />
        <SettingChoice settingName="textScale" valueByName={TEXT_SCALE_BY_NAME} />
      </Card>
      {user.role === 'fisher' && <FisherSettings />}
      <SectionTitle>{t('settings.account')}</SectionTitle>
      <RowCard>
        <ListRow accessible icon="person-outline" title={user.displayName} subtitle={user.email} />
        <ListRow
          icon="key-outline"
          title={t('settings.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowCard>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('auth.logOut.confirm')}
        onPress={() => setIsLogOutOpen(true)}
      />
      {isLogOutOpen && <LogOutSheet onClose={() => setIsLogOutOpen(false)} />}
    </Screen>
  );
}
