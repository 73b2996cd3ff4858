import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { WeightLinesField } from '../../components/form/WeightLinesField';
import { PositionField } from '../../components/position/PositionField';
import { EFFORT_UNITS } from '../../domain/effortDayForm';
import { findPreviousFishingDay } from '../../domain/effortLog';
import { capitalize } from '../../domain/text';
import { toBrisbaneDate } from '../../domain/time';
import { useOperations } from '../../hooks/useOperations';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../theme';
import { CatchCountField } from './CatchCountField';
import { RepeatDayRow } from './RepeatDayRow';

export function FishingFields({ operation, symbol, date }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { clock } = useRuntime();
  const symbolOperations = useOperations().operations.filter(
    (item) => item.symbol === operation.symbol,
  );
  const previousDay = findPreviousFishingDay(symbolOperations, date);
  const isAtSeaOnDate = operation.status === 'active' && date === toBrisbaneDate(clock.getNowMs());

  return (
    <>
      {previousDay && <RepeatDayRow key={previousDay.id} content={previousDay.content} />}
      <PositionField name="position" date={date} shouldLocateOnOpen={isAtSeaOnDate} />
      <SelectField
        name="gear"
        label={t('submission.labels.gear')}
        icon="construct-outline"
        options={(symbol?.gear ?? []).map((value) => ({ value, label: capitalize(value) }))}
        buildTypedOption={(text) => ({ value: text, label: text, section: t('effort.otherGear') })}
      />
      <View style={[styles.effortFields, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.effortValue}>
          <TextField isNumeric name="effortValue" label={t('submission.labels.effort')} />
        </View>
        <View style={!isLargeText && styles.effortUnit}>
          <SelectField
            name="effortUnit"
            label={t('effort.unit')}
            options={EFFORT_UNITS.map((value) => ({ value, label: t(`effort.units.${value}`) }))}
          />
        </View>
      </View>
      <View style={styles.catchLines}>
        <WeightLinesField
          name="catch"
          title={t('submission.labels.catch')}
          operation={operation}
          extraValues={{ count: '' }}
          renderExtra={(lineName, speciesName) => (
            <CatchCountField name={`${lineName}.count`} speciesName={speciesName} />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  effortFields: { gap: 12 },
  row: { flexDirection: 'row' },
  effortValue: { flex: 4 },
  effortUnit: { flex: 5 },
  catchLines: { marginTop: 8 },
});
