import { useController } from 'react-hook-form';
import { Chip, ChipRow } from '../Chip';
import { FormField } from './FormField';

/** One of a few `options` (`{ value, label, icon? }`), all shown as chips. */
export function ChoiceField({ name, label, hint, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <FormField label={label} hint={hint} error={fieldState.error}>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipRow>
    </FormField>
  );
}
