import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { ScreenFrame } from '../../components/Screen';
import { SpacedRow } from '../../components/SpacedRow';
import { SyncLabel } from '../../components/SyncLabel';
import { groupUnitsBySeason } from '../../domain/quota';
import { useNow } from '../../hooks/useNow';
import { useQuota } from '../../hooks/useQuota';
import { QuotaUnitCard } from './QuotaUnitCard';

export function QuotaScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, units } = useQuota();
  const [period, setPeriod] = useState('current');
  const unitsByPeriod = groupUnitsBySeason(units, useNow());
  const periods = [
    'current',
    'earlier',
    ...(unitsByPeriod.upcoming.length > 0 ? ['upcoming'] : []),
  ];

  return (
    <ScreenFrame title={t('navigation.Quota')}>
      <ItemList
        hasOwnCards
        query={query}
        items={unitsByPeriod[period]}
        header={
          <SpacedRow style={styles.header}>
            <ChipRow role="radiogroup">
              {periods.map((name) => (
                <Chip
                  key={name}
                  label={t(`quota.periods.${name}`)}
                  isSelected={name === period}
                  onPress={() => setPeriod(name)}
                />
              ))}
            </ChipRow>
            <SyncLabel query={query} />
          </SpacedRow>
        }
        renderItem={(unit) => (
          <QuotaUnitCard
            unit={unit}
            onPress={() => navigation.navigate('QuotaHistory', { unitId: unit.id })}
          />
        )}
        empty={
          <EmptyState
            icon="pie-chart-outline"
            title={t('quota.empty.title')}
            hint={t('quota.empty.hint')}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { rowGap: 12 } });
