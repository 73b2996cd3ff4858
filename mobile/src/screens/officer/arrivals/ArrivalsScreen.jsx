import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ItemList } from '../../../components/ItemList';
import { ScreenFrame } from '../../../components/Screen';
import { useArrivals } from '../../../hooks/useArrivals';
import { LivePill, StaleDataLabel } from '../inbox/LiveStatus';
import { ReviewSplitView, useReviewPane } from '../inbox/ReviewSplitView';
import { ArrivalCard } from './ArrivalCard';
import { LandingPlaceFilter } from './LandingPlaceFilter';

export function ArrivalsScreen() {
  const { t } = useTranslation();
  const [landingPlace, setLandingPlace] = useState(null);
  const { query, items } = useArrivals(landingPlace);
  const landingPlaces = useArrivals().query.data?.pages[0].landingPlaces ?? [];
  const pane = useReviewPane();

  return (
    <ScreenFrame title={t('navigation.Arrivals')} leading="menu" trailing={<LivePill />}>
      <ReviewSplitView pane={pane}>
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
              <StaleDataLabel query={query} />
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
              isOpen={arrival.latestNoticeId === pane.submissionId}
              onPress={() => pane.openSubmission(arrival.latestNoticeId)}
            />
          )}
        />
      </ReviewSplitView>
    </ScreenFrame>
  );
}
