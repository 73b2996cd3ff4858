import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow, RowCard } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { toBrisbaneDate } from '../../domain/time';
import { listOpenOperations } from '../../domain/tripProgress';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useOperations } from '../../hooks/useOperations';
import { useTimeText } from '../../hooks/useTimeText';
import { ManualReportBanner } from '../tracker/ManualReportBanner';
import { TrackerChip } from '../tracker/TrackerChip';
import { HeroCard } from './HeroCard';
import { ExpiryBanners, OutboxAllClear, OutboxBanners } from './HomeBanners';
import { QuotaSummary } from './QuotaSummary';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { ShortcutGrid } from './ShortcutGrid';
import { TripCard, useNextAction } from './TripCard';

function NoTripCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { primaryVessel } = useAuthorities();
  return (
    <HeroCard>
      <View>
        <AppText variant="secondary" color="onHeroMuted">
          {t('home.noTrip')}
        </AppText>
        <AppText variant="headline" color="onHero">
          {primaryVessel?.name ?? t('common.appName')}
        </AppText>
      </View>
      <Button
        variant="accent"
        label={t('home.actions.preTrip')}
        onPress={() => navigation.navigate('PreTripNotice')}
      />
    </HeroCard>
  );
}

function OtherTripRow({ operation }) {
  const { t } = useTranslation();
  const { formatDay } = useTimeText();
  const nextAction = useNextAction(operation);
  const day = formatDay(toBrisbaneDate(operation.departAt), { isMidSentence: true });
  return (
    <ListRow
      icon="boat-outline"
      tone="warning"
      title={nextAction.label}
      subtitle={t('common.tripCaption', { ...operation, day })}
      onPress={nextAction.open}
    />
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isReadOnly = Boolean(useAuthorities().ineligibilityCause);
  const { query, operations } = useOperations();
  const [operation, ...otherOperations] = listOpenOperations(operations);

  return (
    <Screen
      title={t('navigation.Home')}
      leading="menu"
      trailing={<TrackerChip />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <ReadOnlyBanner />
      {operation && <TripCard operation={operation} isReadOnly={isReadOnly} />}
      {!operation && !isReadOnly && (query.isLoading ? <Skeleton cardCount={1} /> : <NoTripCard />)}
      <ManualReportBanner />
      <OutboxBanners />
      <ExpiryBanners />
      {otherOperations.length > 0 && (
        <RowCard>
          {otherOperations.map((other) => (
            <OtherTripRow key={other.id} operation={other} />
          ))}
        </RowCard>
      )}
      <QuotaSummary />
      <ShortcutGrid operation={operation} />
      <OutboxAllClear />
    </Screen>
  );
}
