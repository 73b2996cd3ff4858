import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ItemList } from '../../../components/ItemList';
import { ScreenFrame } from '../../../components/Screen';
import { useArrivals } from '../../../hooks/useArrivals';
import { ReviewSplitView, useReviewSplitView } from '../inbox/ReviewSplitView';
import { LivePill } from '../components/LivePill';
import { StaleDataBanner } from '../components/StaleDataBanner';
import { ArrivalCard } from './ArrivalCard';
import { LandingPlaceFilter } from './LandingPlaceFilter';

export function ArrivalsScreen({ navigation }) {
  const { t } = useTranslation();
  const [landingPlace, setLandingPlace] = useState(null);
  const { query, items, landingPlaces } = useArrivals(landingPlace);
  const splitView = useReviewSplitView();

  return (
    <ScreenFrame title={t('navigation.Arrivals')} leading="menu" trailing={<LivePill />}>
      <ReviewSplitView
        splitView={splitView}
        placeholder={{
          icon: 'boat-outline',
          title: t('arrivals.pane.title'),
          hint: t('arrivals.pane.hint'),
        }}
      >
        <ItemList
          hasOwnCards
          query={query}
          items={items}
          keyExtractor={(arrival) => arrival.operationId}
          header={
            <>
              {(landingPlaces.length > 0 || landingPlace !== null) && (
                <LandingPlaceFilter
                  landingPlaces={landingPlaces}
                  value={landingPlace}
                  onChange={setLandingPlace}
                />
              )}
              <StaleDataBanner query={query} />
              {query.data && (
                <Button
                  variant="link"
                  icon="radio-outline"
                  label={t('arrivals.unlisted')}
                  onPress={() => navigation.navigate('Trackers')}
                />
              )}
            </>
          }
          empty={
            <EmptyState
              icon="boat-outline"
              title={t('arrivals.empty.title')}
              hint={t('arrivals.empty.hint')}
            >
              {landingPlace !== null && (
                <Button
                  variant="outline"
                  label={t('arrivals.showAll')}
                  onPress={() => setLandingPlace(null)}
                />
              )}
            </EmptyState>
          }
          renderItem={(arrival) => (
            <ArrivalCard
              arrival={arrival}
              isOpen={arrival.latestNoticeId === splitView.openId}
              onPress={() => splitView.openItem(arrival.latestNoticeId)}
            />
          )}
        />
      </ReviewSplitView>
    </ScreenFrame>
  );
}
