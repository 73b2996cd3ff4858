import { useState } from 'react';
import { useController, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReference } from '../../hooks/useReference';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { TextBox } from '../InputFrame';
import { FieldError } from './FormField';
import { SpeciesPickerSheet } from './SpeciesPickerSheet';

function WeightLine({ name, speciesName, getHint, onRemove, children }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { field, fieldState } = useController({ name: `${name}.weightKg` });
  const { ref, value, onChange, onBlur } = field;
  const hint = getHint(value);
  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <View style={[styles.label, isLargeText && styles.fullWidth]}>
          <AppText variant="bodyStrong">{speciesName}</AppText>
          {Boolean(hint) && (
            <AppText variant="secondary" color="textMuted">
              {hint}
            </AppText>
          )}
        </View>
        <TextBox
          ref={ref}
          isNumeric
          unit={t('fields.kg')}
          aria-label={t('fields.weightOf', { species: speciesName })}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          hasError={fieldState.invalid}
          style={isLargeText ? styles.wideInput : styles.input}
        />
        <IconButton
          icon="close"
          size={20}
          color="textMuted"
          label={t('fields.removeSpecies', { species: speciesName })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
      <FieldError error={fieldState.error} />
      {children}
    </View>
  );
}

function LinesError({ name }) {
  const { errors } = useFormState({ name, exact: true });
  return <FieldError error={errors[name]?.root ?? errors[name]} />;
}

/**
 * A card of `{ species, weightKg }` lines. `getHint(species, weightText)` goes under a name.
 * `renderExtra(lineName, speciesName)` adds fields to each line, which start as `extraValues`.
 */
export function WeightLinesField({ name, title, operation, getHint, renderExtra, extraValues }) {
  const { t } = useTranslation();
  const { getSpeciesName } = useReference();
  const { fields: lines, append, remove } = useFieldArray({ name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {lines.map((line, index) => (
        <WeightLine
          key={line.id}
          name={`${name}.${index}`}
          speciesName={getSpeciesName(line.species)}
          getHint={(weightText) => getHint?.(line.species, weightText)}
          onRemove={() => remove(index)}
        >
          {renderExtra?.(`${name}.${index}`, getSpeciesName(line.species))}
        </WeightLine>
      ))}
      <LinesError name={name} />
      <Button
        variant="link"
        icon="add-circle-outline"
        label={t('fields.addSpecies')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <SpeciesPickerSheet
          operation={operation}
          excludedCodes={lines.map((line) => line.species)}
          onSelect={(species) => append({ species, weightKg: '', ...extraValues })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 8 },
  line: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  label: { flex: 1, paddingRight: 4 },
  fullWidth: { flexBasis: '100%' },
  wideInput: { flex: 1 },
  input: { width: 120 },
  removeButton: { marginLeft: -4, marginRight: -14 },
});
