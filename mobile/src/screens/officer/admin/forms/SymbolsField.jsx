import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { FormField } from '../../../../components/form/FormField';
import { IconButton } from '../../../../components/IconButton';
import { PickerSheet } from '../../../../components/PickerSheet';
import { useReference } from '../../../../hooks/useReference';
import { SymbolLine } from '../SymbolLine';

/** The form value `symbols`: a row for each chosen symbol, and a picker for the others. */
export function SymbolsField() {
  const { t } = useTranslation();
  const { symbols, findFishery } = useReference();
  const { field, fieldState } = useController({ name: 'symbols' });
  const [isOpen, setIsOpen] = useState(false);
  const options = symbols
    .filter(({ symbol }) => !field.value.includes(symbol))
    .map(({ symbol, name, fishery, supported }) => ({
      value: symbol,
      label: `${symbol} · ${name}`,
      hint: supported ? findFishery(fishery)?.name : t('admin.symbols.unsupported'),
    }));

  return (
    <FormField label={t('admin.symbols.title')} error={fieldState.error}>
      {field.value.map((symbol) => (
        <View key={symbol} style={styles.row}>
          <SymbolLine symbol={symbol} />
          <IconButton
            icon="close-circle-outline"
            label={t('admin.symbols.remove', { symbol })}
            onPress={() => field.onChange(field.value.filter((other) => other !== symbol))}
          />
        </View>
      ))}
      <Button
        variant="outline"
        icon="add"
        label={t('admin.symbols.add')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('admin.symbols.add')}
          options={options}
          onSelect={(symbol) => field.onChange([...field.value, symbol])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
