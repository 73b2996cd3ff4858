import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { SpacedRow } from '../../components/SpacedRow';
import { StatusPill } from '../../components/StatusPill';
import { listCatchTotals } from '../../domain/effortLog';
import { formatKg, formatNumber } from '../../domain/numbers';
import { sumLineWeights } from '../../domain/submissions';
import { useReference } from '../../hooks/useReference';

/** The running total of each species in the log, and whether days are missing from it. */
export function CatchTotalsCard({ operation, missingCount }) {
  const { t } = useTranslation();
  const { getSpeciesName } = useReference();
  const totals = listCatchTotals(operation);
  const completeness =
    missingCount > 0
      ? { tone: 'warning', icon: 'alert-circle-outline' }
      : { tone: 'success', icon: 'checkmark' };

  function getLabel({ species, count }) {
    const name = getSpeciesName(species);
    return count ? t('effort.speciesWithCount', { name, total: formatNumber(count) }) : name;
  }

  return (
    <Card>
      <SpacedRow>
        <View accessible>
          <AppText variant="secondary" color="textMuted">
            {t('effort.total')}
          </AppText>
          <AppText variant="figure">{formatKg(sumLineWeights(totals))}</AppText>
        </View>
        <StatusPill {...completeness} label={t('effort.missingDays', { count: missingCount })} />
      </SpacedRow>
      {totals.length > 0 && <Divider />}
      {totals.map((total) => (
        <KeyValueRow key={total.species} label={getLabel(total)} value={formatKg(total.weightKg)} />
      ))}
    </Card>
  );
}
