import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { StatusPill } from '../../../../components/StatusPill';
import { formatKg } from '../../../../domain/numbers';
import { AdjustmentSheet } from '../forms/AdjustmentSheet';
import { AllocationSheet } from '../forms/AllocationSheet';
import { LicenceSection } from './LicenceSection';

function QuotaRow({ unit, onPress }) {
  const { t } = useTranslation();
  const balance = formatKg(Math.abs(unit.availableKg));
  return (
    <ListRow
      title={`${unit.species} · ${unit.season}`}
      subtitle={t('admin.quota.usage', {
        reported: formatKg(unit.reportedKg),
        allocation: formatKg(unit.allocationKg),
      })}
      onPress={onPress}
    >
      {unit.availableKg < 0 ? (
        <StatusPill
          tone="danger"
          icon="warning-outline"
          label={t('admin.quota.over', { balance })}
        />
      ) : (
        <StatusPill tone="info" icon="scale-outline" label={t('admin.quota.left', { balance })} />
      )}
    </ListRow>
  );
}

export function QuotaSection({ licence }) {
  const { t } = useTranslation();
  const [isAllocating, setIsAllocating] = useState(false);
  const [adjustedUnitId, setAdjustedUnitId] = useState(null);
  const adjustedUnit = licence.quotaUnits.find((unit) => unit.id === adjustedUnitId);
  return (
    <>
      <LicenceSection
        title={t('admin.quota.title')}
        emptyText={t('admin.quota.empty')}
        action={{ icon: 'add', label: t('admin.quota.add'), onPress: () => setIsAllocating(true) }}
      >
        {licence.quotaUnits.map((unit) => (
          <QuotaRow key={unit.id} unit={unit} onPress={() => setAdjustedUnitId(unit.id)} />
        ))}
      </LicenceSection>
      {isAllocating && <AllocationSheet licence={licence} onClose={() => setIsAllocating(false)} />}
      {adjustedUnit && (
        <AdjustmentSheet unit={adjustedUnit} onClose={() => setAdjustedUnitId(null)} />
      )}
    </>
  );
}
