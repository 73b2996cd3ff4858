import { useEffect } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { FieldError, FormField } from '../../components/form/FormField';
import { SelectField } from '../../components/form/SelectField';
import { IconButton } from '../../components/IconButton';
import { TextBox } from '../../components/InputFrame';
import { useReceivers } from '../../hooks/useReceivers';
import { useReference } from '../../hooks/useReference';
import { useTheme } from '../../theme';
import { useReceiverChoices } from './useReceiverChoices';

/** The form validates only the edited field, but another line can resolve this one's error. */
function useErrorRevalidation(fieldName, remainingKg) {
  const { getFieldState, trigger } = useFormContext();
  useEffect(() => {
    if (getFieldState(fieldName).invalid) trigger(fieldName);
  }, [fieldName, remainingKg, getFieldState, trigger]);
}

/** Shows its error only when it has the full width, as half a line is too narrow for one. */
function AmountInput({ controller: { field, fieldState }, label, ...inputProps }) {
  const { isLargeText } = useTheme();
  const { ref, value, onChange, onBlur } = field;
  return (
    <View style={!isLargeText && styles.cell}>
      <FormField label={label} error={isLargeText ? fieldState.error : undefined}>
        <TextBox
          ref={ref}
          isNumeric
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          hasError={fieldState.invalid}
          {...inputProps}
        />
      </FormField>
    </View>
  );
}

/** The receiver, weight and price of the line `name`. `lineNumber` counts within its species. */
export function DisposalLineFields({ name, balance, lineNumber, onRemove }) {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useTheme();
  const { isUnregistered } = useReceivers();
  const { pickerProps } = useReceiverChoices();
  const receiverId = useWatch({ name: `${name}.receiverId` });
  const weight = useController({ name: `${name}.weightKg` });
  const price = useController({ name: `${name}.priceAud` });
  const labelValues = { species: useReference().getSpeciesName(balance.species), lineNumber };
  useErrorRevalidation(weight.field.name, balance.remainingKg);

  return (
    <View style={styles.line}>
      <Divider />
      <SelectField
        name={`${name}.receiverId`}
        label={t('submission.labels.receiver')}
        icon="storefront-outline"
        hint={receiverId && isUnregistered(receiverId) ? t('disposal.unregisteredHint') : null}
        {...pickerProps}
      />
      <View style={[styles.amounts, !isLargeText && styles.row]}>
        <AmountInput
          controller={weight}
          label={t('disposal.weight')}
          aria-label={t('disposal.weightOf', labelValues)}
          unit={t('fields.kg')}
        />
        <AmountInput
          controller={price}
          label={t('disposal.price')}
          aria-label={t('disposal.priceOf', labelValues)}
          placeholder={isCompact ? undefined : t('disposal.pricePlaceholder')}
          icon="logo-usd"
        />
      </View>
      {!isLargeText && <FieldError error={weight.fieldState.error} />}
      {!isLargeText && <FieldError error={price.fieldState.error} />}
      <IconButton
        icon="close"
        size={20}
        color="textMuted"
        label={t('disposal.removeLine', labelValues)}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: 10, paddingBottom: 4 },
  amounts: { gap: 12 },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  removeButton: { position: 'absolute', top: -4, right: -14 },
});
