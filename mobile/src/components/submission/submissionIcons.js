/** The icon of each result of `getSubmissionKind`. */
export const SUBMISSION_ICONS = {
  pre_trip_notice: 'boat-outline',
  prior: 'time-outline',
  emergency: 'warning-outline',
  weight: 'scale-outline',
  retained: 'snow-outline',
  amending_notice: 'swap-horizontal-outline',
  effort_day: 'fish-outline',
  disposal_record: 'receipt-outline',
  manual_position_report: 'navigate-outline',
  tep_report: 'shield-checkmark-outline',
  query_reply: 'chatbubble-outline',
};
