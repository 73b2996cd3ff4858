import { ApiError } from '../api/client';

const PATH_BY_ENTITY_TYPE = {
  pre_trip_notice: '/pre-trip-notices',
  quota_notice: '/quota-notices',
  amending_notice: '/amending-notices',
  effort_day: '/effort-days',
  disposal_record: '/disposal-records',
  manual_position_report: '/manual-position-reports',
  tep_report: '/tep-reports',
  query_reply: '/query-replies',
};

/** @returns {Promise<import('../api/schema').components['schemas']['Receipt']>} */
export async function postSubmission(api, { id, entityType, submittedAt, content }) {
  const receipt = await api.post(PATH_BY_ENTITY_TYPE[entityType], { id, submittedAt, ...content });
  // A reply that was cut short has a success status and no receipt.
  if (receipt?.id !== id) throw new ApiError(null);
  return receipt;
}
