/** The tone and icon of each status of `useTracker`. */
export const TRACKER_APPEARANCES = {
  reporting: { tone: 'success', icon: 'radio-outline' },
  delayed: { tone: 'warning', icon: 'hourglass-outline' },
  not_reporting: { tone: 'danger', icon: 'alert-circle-outline' },
  unknown: { tone: 'warning', icon: 'cloud-offline-outline' },
  checking: { tone: 'neutral', icon: 'sync-outline' },
  no_tracker: { tone: 'neutral', icon: 'remove-circle-outline' },
};
