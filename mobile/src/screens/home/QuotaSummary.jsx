import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QuotaBar } from '../../components/QuotaBar';
import { SpacedRow } from '../../components/SpacedRow';
import { SyncLabel } from '../../components/SyncLabel';
import { formatKg } from '../../domain/numbers';
import { groupUnitsBySeason } from '../../domain/quota';
import { useNow } from '../../hooks/useNow';
import { useQuota } from '../../hooks/useQuota';
import { QuotaPills } from '../quota/QuotaUnitCard';

const MAX_UNIT_COUNT = 3;

function compareMostUsedFirst(first, second) {
  const getUsedFraction = (unit) => (unit.reportedKg > 0 ? unit.reportedKg / unit.allocationKg : 0);
  return getUsedFraction(second) - getUsedFraction(first);
}

function UnitSummary({ unit }) {
  const { t } = useTranslation();
  const isOver = unit.availableKg < 0;
  return (
    <View style={styles.unit}>
      <SpacedRow>
        <AppText variant="bodyStrong">{unit.species}</AppText>
        <AppText variant="bodyStrong" color={isOver ? 'danger' : 'text'}>
          {formatKg(Math.abs(unit.availableKg))}
          <AppText variant="secondary" color={isOver ? 'danger' : 'textMuted'}>
            {` ${t(isOver ? 'home.quota.over' : 'home.quota.left')}`}
          </AppText>
        </AppText>
      </SpacedRow>
      <QuotaBar unit={unit} pendingKg={unit.waitingKg} />
      {unit.waitingKg !== 0 && <QuotaPills unit={unit} />}
    </View>
  );
}

/** The most used units of this season. */
export function QuotaSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, units } = useQuota();
  const currentUnits = groupUnitsBySeason(units, useNow()).current.sort(compareMostUsedFirst);
  const seasons = new Set(currentUnits.map((unit) => unit.season));

  function getFootnote() {
    if (!query.data) return t(query.isFetching ? 'common.loading' : 'home.quota.notSynced');
    if (currentUnits.length === 0) return t('home.quota.none');
    const hiddenCount = currentUnits.length - MAX_UNIT_COUNT;
    return hiddenCount > 0 ? t('home.quota.more', { count: hiddenCount }) : null;
  }
  const footnote = getFootnote();

  return (
    <Card onPress={() => navigation.navigate('Quota')}>
      <SpacedRow>
        <AppText variant="title">
          {seasons.size === 1
            ? t('home.quota.title', { season: currentUnits[0].season })
            : t('navigation.Quota')}
        </AppText>
        <SyncLabel query={query} />
      </SpacedRow>
      {currentUnits.slice(0, MAX_UNIT_COUNT).map((unit) => (
        <UnitSummary key={unit.id} unit={unit} />
      ))}
      {footnote && (
        <AppText variant="secondary" color="textMuted">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ unit: { gap: 6 } });
