/** The officers' reads of licences, receivers and the audit log. */
import { useApiList, useApiQuery } from './useApi';
import { useDebouncedValue } from './useDebouncedValue';

function useSearchedList({ topic = 'authorities', path, search, filters, ...options }) {
  const params = { ...filters, search: useDebouncedValue(search.trim()) };
  return useApiList({ topic, path, params, ...options });
}

export function useLicenceCounts() {
  return useApiQuery({ topic: 'authorities', path: '/officer/authority-counts' });
}

export function useLicenceSearch(search, filters) {
  return useSearchedList({ path: '/officer/authorities', search, filters });
}

/** It is read again on each opening, because a notice changes its quota under another topic. */
export function useLicence(licenceId) {
  const path = `/officer/authorities/${licenceId}`;
  return useApiQuery({ topic: 'authorities', path, staleTime: 0 });
}

export function useQuotaSeasons() {
  return useApiQuery({ topic: 'reference', path: '/officer/quota-seasons' });
}

export function useReceiverSearch(search) {
  return useSearchedList({ topic: 'reference', path: '/officer/receivers', search });
}

/** It is read again on each opening, because some audited changes have another topic. */
export function useAuditLog(search, licenceId) {
  const filters = { licenceId };
  return useSearchedList({ path: '/officer/audit-log', search, filters, staleTime: 0 });
}
