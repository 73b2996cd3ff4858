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

function TripCard({ operation, onPress }) {
  const { t } = useTranslation();
  const { departAt, landedAt, vesselName, symbol, landingPlace } = operation;
  const departDate = toBrisbaneDate(departAt);
  const lastDate = toBrisbaneDate(landedAt ?? departAt);
  const lastDateText = formatCalendarDate(lastDate, 'd MMM yyyy');
  const dateText =
    departDate === lastDate
      ? lastDateText
      : t('trips.dateRange', {
          first: formatCalendarDate(departDate, 'd MMM'),
          last: lastDateText,
        });

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <View>
          <AppText variant="title">{dateText}</AppText>
          <AppText variant="secondary" color="textMuted">
            {[vesselName, symbol, landingPlace].join(' · ')}
          </AppText>
        </View>
        <SpacedRow style={styles.summary}>
          <TripPills operation={operation} />
          <AppText variant="bodyStrong">{formatKg(getTotalCatchKg(operation))}</AppText>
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
  text: { flex: 1, gap: 8 },
});
