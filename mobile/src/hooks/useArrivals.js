import { useApiList } from './useApi';

/** The unfiltered list is kept on the phone, for a wharf without signal. */
export function useArrivals(landingPlace = null) {
  return useApiList({
    topic: 'submissions',
    path: '/officer/arrivals',
    params: landingPlace === null ? {} : { landingPlace },
    isPersisted: landingPlace === null,
    placeholderData: undefined,
  });
}
