import { getIneligibilityCause } from '../domain/eligibility';
import { AUTHORITIES_QUERY_KEY } from '../stores/sessionStore';
import { useApiQuery } from './useApi';
import { useRuntime } from './useRuntime';

const [topic, path] = AUTHORITIES_QUERY_KEY;
const NO_VESSELS = [];

/** The fisher's licences and vessels. `ineligibilityCause` is null unless the app is read-only. */
export function useAuthorities() {
  const { clock } = useRuntime();
  const query = useApiQuery({ topic, path, isPersisted: true });
  const authorities = query.data;
  const vessels = authorities?.vessels ?? NO_VESSELS;
  return {
    query,
    vessels,
    primaryLicence: authorities?.licences.find((licence) => licence.type === 'primary'),
    primaryVessel: vessels.find((vessel) => vessel.isPrimary),
    ineligibilityCause: authorities ? getIneligibilityCause(authorities, clock.getNowMs()) : null,
  };
}
