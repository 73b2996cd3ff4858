import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { DateTimeField } from '../../components/form/DateTimeField';
import { LandingPlaceField } from '../../components/form/LandingPlaceField';
import { buildQuickTime } from '../../components/form/quickTimes';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { ListRow, RowCard } from '../../components/ListRow';
import { buildRepeatValues, canFillet, findRepeatableOperation } from '../../domain/preTripNotice';
import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time';
import { useOperations } from '../../hooks/useOperations';
import { TrackerWarning } from '../tracker/TrackerWarning';

function RepeatLastTrip({ operation }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const repeatValues = Object.entries(buildRepeatValues(operation));
  const isApplied = useWatch({
    compute: (values) => repeatValues.every(([name, value]) => values[name] === value),
  });
  return (
    <RowCard>
      <ListRow
        icon="repeat-outline"
        title={t('preTrip.sameAsLast')}
        subtitle={t('preTrip.sameAsLastHint', operation)}
        trailing={isApplied && <Icon name="checkmark-circle" color="success" size={24} />}
        onPress={() =>
          repeatValues.forEach(([name, value]) => setValue(name, value, { shouldValidate: true }))
        }
      />
    </RowCard>
  );
}

function OpenTripWarning({ operation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      title={t('preTrip.openTrip', operation)}
      text={t('preTrip.openTripHint')}
      onPress={() =>
        navigation.navigate('QuotaNotice', { kind: 'weight', operationId: operation.id })
      }
    />
  );
}

export function PreTripFields({ vessels, symbols }) {
  const { t } = useTranslation();
  const { operations } = useOperations();
  const [vesselId, symbolCode] = useWatch({ name: ['vesselId', 'symbol'] });
  const activeOperation = operations.find(({ status }) => status === 'active');
  const repeatableOperation = findRepeatableOperation(operations, vessels, symbols);

  return (
    <>
      {activeOperation && <OpenTripWarning operation={activeOperation} />}
      {repeatableOperation && <RepeatLastTrip operation={repeatableOperation} />}
      <SelectField
        name="vesselId"
        label={t('preTrip.boat')}
        icon="boat-outline"
        options={vessels.map((vessel) => ({
          value: vessel.id,
          label: vessel.name,
          hint: vessel.isPrimary ? t('preTrip.primaryBoat', vessel) : vessel.mark,
        }))}
      />
      <TrackerWarning vesselId={vesselId} />
      <SelectField
        name="symbol"
        label={t('preTrip.symbol')}
        icon="fish-outline"
        options={symbols.map(({ symbol, name }) => ({
          value: symbol,
          label: `${symbol} · ${name}`,
        }))}
      />
      <DateTimeField
        name="departAt"
        label={t('preTrip.departAt')}
        quickChoices={[
          buildQuickTime(t('preTrip.now'), 0),
          ...[1, 2].map((count) =>
            buildQuickTime(t('preTrip.inHours', { count }), count * MS_PER_HOUR),
          ),
        ]}
      />
      <LandingPlaceField name="landingPlace" label={t('preTrip.landingPlace')} quickCount={3} />
      <TextField
        name="crew"
        label={t('preTrip.crew')}
        icon="people-outline"
        keyboardType="number-pad"
      />
      <DateTimeField
        name="expectedLandAt"
        label={t('preTrip.expectedLandAt')}
        hint={t('preTrip.expectedLandAtHint')}
        quickChoices={[
          buildQuickTime(t('preTrip.inHours', { count: 8 }), 8 * MS_PER_HOUR),
          buildQuickTime(t('preTrip.inDays', { count: 1 }), MS_PER_DAY),
          { label: t('preTrip.notSure'), getValue: () => '' },
        ]}
      />
      <SwitchField
        name="transhipping"
        label={t('preTrip.transhipping')}
        hint={t('preTrip.transhippingHint')}
      />
      {canFillet(symbols.find(({ symbol }) => symbol === symbolCode)) && (
        <SwitchField name="filleting" label={t('preTrip.filleting')} />
      )}
    </>
  );
}
