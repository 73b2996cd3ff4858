import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ItemList } from '../../components/ItemList';
import { ScreenFrame } from '../../components/Screen';
import { SpacedRow } from '../../components/SpacedRow';
import { SyncLabel } from '../../components/SyncLabel';
import { formatKg } from '../../domain/numbers';
import { formatCalendarDate, toBrisbaneDate } from '../../domain/time';
import { getTotalCatchKg, sortOpenFirst } from '../../domain/tripSummary';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useOperations } from '../../hooks/useOperations';
import { TripPills } from './TripPills';

function formatTripDates({ departAt, landedAt }, t) {
  const departDate = toBrisbaneDate(departAt);
  const lastDate = toBrisbaneDate(landedAt ?? departAt);
  const last = formatCalendarDate(lastDate, 'd MMM yyyy');
  if (!landedAt) return t('trips.openDateRange', { first: last });
  if (departDate === lastDate) return last;
  return t('trips.dateRange', { first: formatCalendarDate(departDate, 'd MMM'), last });
}

function TripCard({ operation, onPress }) {
  const { t } = useTranslation();
  const { vesselName, symbol, landingPlace } = operation;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <View>
          <AppText variant="title">{formatTripDates(operation, t)}</AppText>
          <AppText variant="secondary" color="textMuted">
            {[vesselName, symbol, landingPlace].join(' · ')}
          </AppText>
        </View>
        <SpacedRow style={styles.summary}>
          <TripPills operation={operation} />
          <AppText variant="bodyStrong" style={styles.weight}>
            {formatKg(getTotalCatchKg(operation))}
          </AppText>
        </SpacedRow>
      </View>
      <Icon name="chevron-forward" />
    </Card>
  );
}

export function TripsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, operations } = useOperations();
  const { ineligibilityCause } = useAuthorities();
  return (
    <ScreenFrame title={t('navigation.Trips')}>
      <ItemList
        hasOwnCards
        query={query}
        items={sortOpenFirst(operations)}
        header={<SyncLabel query={query} />}
        renderItem={(operation) => (
          <TripCard
            operation={operation}
            onPress={() => navigation.navigate('TripDetail', { operationId: operation.id })}
          />
        )}
        empty={
          <EmptyState
            icon="boat-outline"
            title={t('trips.empty.title')}
            hint={t('trips.empty.hint')}
          >
            {!ineligibilityCause && (
              <Button
                label={t('form.startTrip')}
                onPress={() => navigation.navigate('PreTripNotice')}
              />
            )}
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  summary: { rowGap: 8 },
  weight: { marginLeft: 'auto' },
  text: { flex: 1, gap: 8 },
});
