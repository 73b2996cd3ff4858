import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { FieldError } from '../../components/form/FormField';
import { TextBox } from '../../components/InputFrame';
import { useTheme } from '../../theme';

/** The optional count of a catch line, aligned under the weight of its `WeightLinesField`. */
export function CatchCountField({ name, speciesName }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <>
      <View style={[styles.field, !isLargeText && styles.row]}>
        <AppText variant="secondary" color="textMuted" style={!isLargeText && styles.label}>
          {t('effort.count')}
        </AppText>
        <TextBox
          ref={ref}
          isNumeric
          keyboardType="number-pad"
          unit={t('effort.countUnit')}
          aria-label={t('effort.countOf', { species: speciesName })}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          hasError={fieldState.invalid}
          style={!isLargeText && styles.input}
        />
      </View>
      <FieldError error={fieldState.error} />
      <View style={styles.divider}>
        <Divider />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding is the width that the line's remove button takes.
  field: { gap: 4, paddingRight: 34 },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  input: { width: 120 },
  divider: { marginTop: 4 },
});
