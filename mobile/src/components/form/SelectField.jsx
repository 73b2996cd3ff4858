import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../Chip';
import { PickerButton } from '../InputFrame';
import { PickerSheet } from '../PickerSheet';
import { FormField } from './FormField';

/** One of `options` (see `PickerSheet`). `quickValues` are also offered as chips. */
export function SelectField({ name, label, hint, icon, options, quickValues = [], ...sheetProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (value) => options.find((option) => option.value === value)?.label ?? value;

  const quickChips = quickValues.length > 0 && (
    <ChipRow>
      {quickValues.map((value) => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </ChipRow>
  );

  return (
    <FormField label={label} hint={hint} error={fieldState.error} below={quickChips}>
      <PickerButton
        label={label}
        icon={icon}
        valueText={getLabel(field.value)}
        placeholder={t('fields.choose')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </FormField>
  );
}
