import { DraftsScreen } from './DraftsScreen';
import { TripDetailScreen } from './TripDetailScreen';
import { TripsScreen } from './TripsScreen';

export const tripScreens = {
  Trips: TripsScreen,
  TripDetail: TripDetailScreen,
  Drafts: DraftsScreen,
};
