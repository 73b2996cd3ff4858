import { useController } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';

export function SwitchField({ name, label, hint }) {
  const { field } = useController({ name });
  return <SwitchRow label={label} hint={hint} value={field.value} onValueChange={field.onChange} />;
}
