import { useApiList } from './useApi';

const ARRIVALS_READ = { topic: 'submissions', path: '/officer/arrivals' };

/**
 * Returns `{ query, items, landingPlaces }` for `landingPlace`, or for every place if it is null.
 * The unfiltered list is persisted. While it is complete it is filtered here, which works offline.
 */
export function useArrivals(landingPlace) {
  const unfilteredList = useApiList({ ...ARRIVALS_READ, isPersisted: true });
  const isFilteredByServer = landingPlace !== null && unfilteredList.query.hasNextPage;
  const filteredList = useApiList({
    ...ARRIVALS_READ,
    params: { landingPlace },
    enabled: isFilteredByServer,
    placeholderData: undefined,
  });
  const landingPlaces = unfilteredList.query.data?.pages[0].landingPlaces ?? [];

  if (landingPlace === null) return { ...unfilteredList, landingPlaces };
  if (isFilteredByServer) return { ...filteredList, landingPlaces };
  const items = unfilteredList.items.filter((item) => item.landingPlace === landingPlace);
  return { ...unfilteredList, items, landingPlaces };
}
