import { formatInBrisbane } from '@landfall/mobile/src/domain/time';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', suffix: 'T00:00+10:00' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", suffix: '+10:00' },
};

/** The browser's own date input, in Brisbane time, in place of the native picker. */
export function BrowserDatePicker({ mode, value, onChange }) {
  const { type, pattern, suffix } = INPUTS[mode];
  return (
    <input
      type={type}
      aria-label="Picker value"
      defaultValue={formatInBrisbane(value, pattern)}
      onChange={({ target }) => target.value && onChange(new Date(target.value + suffix))}
      style={{ font: '18px sans-serif', padding: 14 }}
    />
  );
}
