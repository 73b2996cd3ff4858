/** The officers' changes. Each hook returns a function that resolves once the server has saved. */
import { useApiMutation } from './useApi';

const LICENCES_PATH = '/officer/authorities';

function useChange(send, topics = ['authorities', 'quota', 'tracker']) {
  return useApiMutation({ send, topics }).mutateAsync;
}

export function useIssueLicence() {
  return useChange((api, { holderUserId, type, number, expiry, symbols }) =>
    api.post(LICENCES_PATH, {
      holderUserId,
      type,
      number,
      expiry,
      symbols: type === 'primary' ? symbols : [],
    }),
  );
}

/** @param {'renew' | 'suspend' | 'reinstate'} action */
export function useLicenceAction(licenceId, action) {
  return useChange((api, body) => api.post(`${LICENCES_PATH}/${licenceId}/${action}`, body));
}

export function useSetSymbols(licenceId) {
  return useChange((api, body) => api.put(`${LICENCES_PATH}/${licenceId}/symbols`, body));
}

/** `licence` is of either type, and `otherLicenceId` is of the other. */
export function useAssociateLicence(licence) {
  return useChange((api, { otherLicenceId }) => {
    const [fisherLicenceId, primaryLicenceId] =
      licence.type === 'fisher' ? [licence.id, otherLicenceId] : [otherLicenceId, licence.id];
    return api.put(`${LICENCES_PATH}/${fisherLicenceId}/association`, { primaryLicenceId });
  });
}

export function useEndAssociation(fisherLicenceId) {
  return useChange((api) => api.delete(`${LICENCES_PATH}/${fisherLicenceId}/association`));
}

/** Adds a vessel to `licenceId` if `vesselId` is undefined. */
export function useSaveVessel(licenceId, vesselId) {
  return useChange((api, values) => {
    const body = { ...values, trackerId: values.trackerId || null };
    return vesselId
      ? api.put(`/officer/vessels/${vesselId}`, body)
      : api.post(`${LICENCES_PATH}/${licenceId}/vessels`, body);
  });
}

export function useRemoveVessel(vesselId) {
  return useChange((api) => api.delete(`/officer/vessels/${vesselId}`));
}

export function useAllocateQuota(licenceId) {
  return useChange((api, allocation) => api.post('/officer/quota', { ...allocation, licenceId }));
}

export function useAdjustAllocation(unitId) {
  return useChange((api, body) => api.post(`/officer/quota/${unitId}/adjust`, body));
}

export function useSaveReceiver(isNew) {
  const path = '/officer/receivers';
  return useChange(
    (api, body) => (isNew ? api.post(path, body) : api.put(path, body)),
    ['reference'],
  );
}
