import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { BRISBANE_TIME_ZONE } from '../../domain/time';

function openAndroidDialog(mode, value) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: BRISBANE_TIME_ZONE,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so the mode `datetime` asks for the date and then the time. */
async function openDialog({ mode, value }) {
  const date = await openAndroidDialog('date', value);
  return date && mode === 'datetime' ? openAndroidDialog('time', date) : date;
}

function InlinePicker({ mode, value, onChange, isDark }) {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display="spinner"
      timeZoneName={BRISBANE_TIME_ZONE}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Has either `openDialog`, which resolves to a Date or null, or `InlinePicker` for a sheet. */
export const dateTimePicker = Platform.select({ android: { openDialog }, ios: { InlinePicker } });
