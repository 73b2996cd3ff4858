import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { QuotaBar } from '../../../../components/QuotaBar';
import { SpacedRow } from '../../../../components/SpacedRow';
import { StatusPill } from '../../../../components/StatusPill';
import { Touchable } from '../../../../components/Touchable';
import { listUnendedUnits } from '../../../../domain/admin/licences';
import { formatKg } from '../../../../domain/numbers';
import { toBrisbaneDate } from '../../../../domain/time';
import { useRuntime } from '../../../../hooks/useRuntime';
import { AdjustmentSheet } from '../forms/AdjustmentSheet';
import { AllocationSheet } from '../forms/AllocationSheet';
import { LicenceSection } from './LicenceSection';

function QuotaRow({ unit, onPress }) {
  const { t } = useTranslation();
  const isOverQuota = unit.availableKg < 0;
  const balance = formatKg(Math.abs(unit.availableKg));
  return (
    <Touchable accessibilityHint={t('admin.quota.adjustHint')} onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <SpacedRow>
          <AppText variant="bodyStrong">{unit.species}</AppText>
          {isOverQuota ? (
            <StatusPill
              tone="danger"
              icon="warning-outline"
              label={t('admin.quota.over', { balance })}
            />
          ) : (
            <AppText variant="label">{t('admin.quota.left', { balance })}</AppText>
          )}
        </SpacedRow>
        <QuotaBar unit={unit} pendingKg={0} />
        <SpacedRow>
          <AppText variant="secondary" color="textMuted">
            {t('admin.quota.usage', {
              reported: formatKg(unit.reportedKg),
              allocation: formatKg(unit.allocationKg),
            })}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {unit.season}
          </AppText>
        </SpacedRow>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

export function QuotaSection({ licence }) {
  const { t } = useTranslation();
  const [isAllocating, setIsAllocating] = useState(false);
  const [adjustedUnitId, setAdjustedUnitId] = useState(null);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const today = toBrisbaneDate(useRuntime().clock.getNowMs());
  const units = isShowingAll ? licence.quotaUnits : listUnendedUnits(licence.quotaUnits, today);
  const adjustedUnit = licence.quotaUnits.find((unit) => unit.id === adjustedUnitId);
  return (
    <>
      <LicenceSection
        title={t('admin.quota.title')}
        emptyText={t('admin.quota.empty')}
        action={{ icon: 'add', label: t('admin.quota.add'), onPress: () => setIsAllocating(true) }}
      >
        {units.map((unit) => (
          <QuotaRow key={unit.id} unit={unit} onPress={() => setAdjustedUnitId(unit.id)} />
        ))}
        {units.length < licence.quotaUnits.length && (
          <Button
            variant="link"
            icon="chevron-down"
            label={t('admin.quota.showEarlier')}
            onPress={() => setIsShowingAll(true)}
          />
        )}
      </LicenceSection>
      {isAllocating && <AllocationSheet licence={licence} onClose={() => setIsAllocating(false)} />}
      {adjustedUnit && (
        <AdjustmentSheet unit={adjustedUnit} onClose={() => setAdjustedUnitId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
  content: { flex: 1, gap: 6 },
});
