import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { ChoiceField } from '../../../../components/form/ChoiceField';
import { KeyValueRow } from '../../../../components/KeyValueRow';
import { buildAdjustmentSchema, getAdjustedKg } from '../../../../domain/admin/forms';
import { formatKg, sumExactly } from '../../../../domain/numbers';
import { useAdjustAllocation } from '../../../../hooks/useAdminChanges';
import { ChangeSheet } from './ChangeSheet';
import { ReasonField, WeightField } from './fields';

function AdjustmentPreview({ unit }) {
  const { t } = useTranslation();
  const [direction, changeKg] = useWatch({ name: ['direction', 'changeKg'] });
  const adjustedKg = getAdjustedKg(unit.allocationKg, { direction, changeKg });
  if (adjustedKg === null || adjustedKg < 0) return null;
  const availableKg = sumExactly([adjustedKg, -unit.reportedKg]);
  const isOverQuota = availableKg < 0;
  return (
    <Banner
      tone={isOverQuota ? 'warning' : 'info'}
      text={t(isOverQuota ? 'admin.adjust.previewOver' : 'admin.adjust.preview', {
        allocation: formatKg(adjustedKg),
        balance: formatKg(Math.abs(availableKg)),
      })}
    />
  );
}

/** The officer types a change, not a total, so it stays right when `unit` is updated live. */
export function AdjustmentSheet({ unit, onClose }) {
  const { t } = useTranslation();
  const adjustAllocation = useAdjustAllocation(unit.id);
  const directionOptions = ['add', 'remove'].map((direction) => ({
    value: direction,
    icon: direction,
    label: t(`admin.adjust.${direction}`),
  }));

  function saveAdjustment(values) {
    return adjustAllocation({
      previousAllocationKg: unit.allocationKg,
      allocationKg: getAdjustedKg(unit.allocationKg, values),
      reason: values.reason,
    });
  }

  return (
    <ChangeSheet
      title={t('admin.adjust.title', { species: unit.species, season: unit.season })}
      submitLabel={t('admin.adjust.submit')}
      schema={buildAdjustmentSchema(unit.allocationKg)}
      initialValues={{ direction: 'add', changeKg: '', reason: '' }}
      save={saveAdjustment}
      onClose={onClose}
    >
      <KeyValueRow label={t('admin.adjust.current')} value={formatKg(unit.allocationKg)} />
      <ChoiceField
        name="direction"
        label={t('admin.adjust.direction')}
        options={directionOptions}
      />
      <WeightField name="changeKg" label={t('admin.adjust.changeKg')} />
      <AdjustmentPreview unit={unit} />
      <ReasonField />
    </ChangeSheet>
  );
}
