import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { QuotaBar } from '../../components/QuotaBar';
import { SpacedRow } from '../../components/SpacedRow';
import { StatusPill } from '../../components/StatusPill';
import { formatKg } from '../../domain/numbers';

/** Says that `unit` is over quota, or has weight that Fisheries has not received. */
export function QuotaPills({ unit: { availableKg, waitingKg } }) {
  const { t } = useTranslation();
  if (availableKg >= 0 && waitingKg === 0) return null;
  const waitingKey = waitingKg > 0 ? 'quota.waitingMore' : 'quota.waitingLess';
  return (
    <ChipRow>
      {availableKg < 0 && (
        <StatusPill tone="danger" icon="warning-outline" label={t('quota.over')} />
      )}
      {waitingKg !== 0 && (
        <StatusPill
          tone="warning"
          icon="time-outline"
          label={t(waitingKey, { weight: formatKg(Math.abs(waitingKg)) })}
        />
      )}
    </ChipRow>
  );
}

export function QuotaUnitCard({ unit, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View>
        <SpacedRow>
          <AppText variant="bodyStrong">{unit.species}</AppText>
          <View style={styles.season}>
            <AppText variant="secondary" color="textMuted">
              {unit.season}
            </AppText>
            {onPress && <Icon name="chevron-forward" />}
          </View>
        </SpacedRow>
        <AppText variant="figure" color={unit.availableKg < 0 ? 'danger' : 'text'}>
          {formatKg(unit.availableKg)}
          <AppText variant="secondary" color="textMuted">{` ${t('quota.available')}`}</AppText>
        </AppText>
      </View>
      <QuotaBar unit={unit} pendingKg={unit.waitingKg} />
      <SpacedRow>
        <AppText variant="secondary" color="textMuted">
          {t('quota.reported', { weight: formatKg(unit.reportedKg) })}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t('quota.allocation', { weight: formatKg(unit.allocationKg) })}
        </AppText>
      </SpacedRow>
      <QuotaPills unit={unit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  season: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
