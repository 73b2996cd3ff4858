import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { SpacedRow } from '../../components/SpacedRow';
import { StatusPill } from '../../components/StatusPill';
import { countUnsentDays, listCatchTotals } from '../../domain/effortLog';
import { formatKg, formatNumber } from '../../domain/numbers';
import { sumLineWeights } from '../../domain/submissions';
import { useReference } from '../../hooks/useReference';

/** A log is up to date only when Fisheries has received every day of it. */
function CompletenessPills({ missingCount, unsentCount }) {
  const { t } = useTranslation();
  if (missingCount === 0 && unsentCount === 0) {
    return <StatusPill tone="success" icon="checkmark" label={t('effort.upToDate')} />;
  }
  return (
    <View style={styles.pills}>
      {missingCount > 0 && (
        <StatusPill
          tone="warning"
          icon="alert-circle-outline"
          label={t('effort.missingDays', { count: missingCount })}
        />
      )}
      {unsentCount > 0 && (
        <StatusPill
          tone="warning"
          icon="time-outline"
          label={t('trips.unsent', { count: unsentCount })}
        />
      )}
    </View>
  );
}

/** The running total of each species in the log, and whether days are missing from it. */
export function CatchTotalsCard({ operation, missingCount }) {
  const { t } = useTranslation();
  const { getSpeciesName } = useReference();
  const totals = listCatchTotals(operation);

  function formatTotal({ count, weightKg }) {
    const weight = formatKg(weightKg);
    return count ? t('submission.countAndWeight', { count: formatNumber(count), weight }) : weight;
  }

  return (
    <Card>
      <SpacedRow style={styles.summary}>
        <View accessible>
          <AppText variant="secondary" color="textMuted">
            {t('effort.total')}
          </AppText>
          <AppText variant="figure">{formatKg(sumLineWeights(totals))}</AppText>
        </View>
        <CompletenessPills missingCount={missingCount} unsentCount={countUnsentDays(operation)} />
      </SpacedRow>
      {totals.length > 0 && <Divider />}
      {totals.map((total) => (
        <KeyValueRow
          key={total.species}
          label={getSpeciesName(total.species)}
          value={formatTotal(total)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: 8 },
  pills: { gap: 6 },
});
