import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { WeightLinesField } from '../../components/form/WeightLinesField';
import { Icon } from '../../components/Icon';
import { ListRow, RowCard } from '../../components/ListRow';
import { PositionField } from '../../components/position/PositionField';
import { buildRepeatedDayValues, EFFORT_UNITS } from '../../domain/effortDayForm';
import { findPreviousFishingDay } from '../../domain/effortLog';
import { toBrisbaneDate } from '../../domain/time';
import { useRuntime } from '../../hooks/useRuntime';
import { useTimeText } from '../../hooks/useTimeText';
import { useTheme } from '../../theme';
import { CatchCountField } from './CatchCountField';

function RepeatDayRow({ content }) {
  const { t } = useTranslation();
  const { formatDay } = useTimeText();
  const { getValues, setValue } = useFormContext();
  const [isApplied, setIsApplied] = useState(false);

  function repeatDay() {
    const repeatedValues = buildRepeatedDayValues(getValues(), content);
    for (const [name, value] of Object.entries(repeatedValues)) {
      setValue(name, value, { shouldValidate: name !== 'catch' });
    }
    setIsApplied(true);
  }

  return (
    <RowCard>
      <ListRow
        icon="repeat-outline"
        title={t('effort.sameAs', { day: formatDay(content.date, { isMidSentence: true }) })}
        subtitle={t(isApplied ? 'effort.sameAsApplied' : 'effort.sameAsHint')}
        trailing={isApplied && <Icon name="checkmark-circle" color="success" size={24} />}
        onPress={repeatDay}
      />
    </RowCard>
  );
}

function buildGearOption(gear) {
  return { value: gear, label: gear.charAt(0).toUpperCase() + gear.slice(1) };
}

export function FishingFields({ operation, symbol, date }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { clock } = useRuntime();
  const previousDay = findPreviousFishingDay(operation, date);
  const isAtSeaOnDate = operation.status === 'active' && date === toBrisbaneDate(clock.getNowMs());

  return (
    <>
      {previousDay && <RepeatDayRow key={previousDay.id} content={previousDay.content} />}
      <PositionField name="position" shouldLocateOnOpen={isAtSeaOnDate} />
      <SelectField
        name="gear"
        label={t('submission.labels.gear')}
        icon="construct-outline"
        options={(symbol?.gear ?? []).map(buildGearOption)}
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
