import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  formatCalendarDate,
  getStartOfDayMs,
  MS_PER_MINUTE,
  toBrisbaneDate,
  toIsoString,
  toMs,
} from '../../domain/time';
import { useRuntime } from '../../hooks/useRuntime';
import { useTimeText } from '../../hooks/useTimeText';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { PickerButton } from '../InputFrame';
import { Sheet } from '../Sheet';
import { FormField } from './FormField';

/** How the form value of each mode maps to and from the picker's instant. */
const MODES = {
  date: { icon: 'calendar-outline', toMs: getStartOfDayMs, fromMs: toBrisbaneDate },
  datetime: {
    icon: 'time-outline',
    toMs,
    fromMs: (timeMs) => toIsoString(timeMs - (timeMs % MS_PER_MINUTE)),
  },
};

/**
 * An ISO timestamp, or in the mode `date` a calendar date, from the native picker. Empty is `''`.
 * @param {{ label: string, getValue: (nowMs: number) => string }[]} props.quickChoices
 */
export function DateTimeField({ name, label, hint, mode = 'datetime', quickChoices = [] }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { services, clock } = useRuntime();
  const { formatDayAndTime } = useTimeText();
  const { field, fieldState } = useController({ name });
  const [sheetDate, setSheetDate] = useState(null);
  const { openDialog, InlinePicker } = services.dateTimePicker;

  function acceptDate(date) {
    setSheetDate(null);
    if (date) field.onChange(MODES[mode].fromMs(date.getTime()));
  }

  function openPicker() {
    const value = new Date(field.value ? MODES[mode].toMs(field.value) : clock.getNowMs());
    if (openDialog) openDialog({ mode, value }).then(acceptDate);
    else setSheetDate(value);
  }

  function formatValue(value) {
    return mode === 'date' ? formatCalendarDate(value, 'EEE d MMM yyyy') : formatDayAndTime(value);
  }

  const quickChips = quickChoices.length > 0 && (
    <ChipRow>
      {quickChoices.map((choice) => (
        <Chip
          key={choice.label}
          label={choice.label}
          onPress={() => field.onChange(choice.getValue(clock.getNowMs()))}
        />
      ))}
    </ChipRow>
  );

  return (
    <FormField label={label} hint={hint} error={fieldState.error} below={quickChips}>
      <PickerButton
        label={label}
        icon={MODES[mode].icon}
        valueText={field.value && formatValue(field.value)}
        placeholder={t('fields.choose')}
        hasError={fieldState.invalid}
        onPress={openPicker}
      />
      {sheetDate && (
        <Sheet title={label} onClose={() => setSheetDate(null)}>
          <InlinePicker mode={mode} value={sheetDate} onChange={setSheetDate} isDark={isDark} />
          <Button label={t('common.set')} onPress={() => acceptDate(sheetDate)} />
        </Sheet>
      )}
    </FormField>
  );
}
