import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { StatusPill } from '../StatusPill';

const FLAG_APPEARANCES = {
  received_late: { tone: 'warning', icon: 'alarm-outline' },
  clock_skew: { tone: 'warning', icon: 'time-outline' },
  insufficient_lead_time: { tone: 'warning', icon: 'hourglass-outline' },
  landing_place_mismatch: { tone: 'warning', icon: 'location-outline' },
  no_prior_notice: { tone: 'danger', icon: 'alert-circle-outline' },
  prior_weight_mismatch: { tone: 'warning', icon: 'git-compare-outline' },
  over_quota: { tone: 'danger', icon: 'warning-outline' },
  no_allocation: { tone: 'danger', icon: 'remove-circle-outline' },
  correction: { tone: 'info', icon: 'create-outline' },
  overlapping_operation: { tone: 'warning', icon: 'boat-outline' },
  licence_lapsed: { tone: 'danger', icon: 'id-card-outline' },
  tracker_reporting: { tone: 'info', icon: 'radio-outline' },
  unreported_quota_species: { tone: 'danger', icon: 'fish-outline' },
  unknown_receiver: { tone: 'warning', icon: 'help-circle-outline' },
};

export const FLAGS = Object.keys(FLAG_APPEARANCES);

export function FlagPill({ flag }) {
  const { t } = useTranslation();
  return <StatusPill {...FLAG_APPEARANCES[flag]} label={t(`submission.flags.${flag}.label`)} />;
}

/** Explains each of `flags` in a sentence. */
export function FlagBanners({ flags = [] }) {
  const { t } = useTranslation();
  return flags.map((flag) => (
    <Banner
      key={flag}
      {...FLAG_APPEARANCES[flag]}
      title={`${t(`submission.flags.${flag}.label`)}.`}
      text={t(`submission.flags.${flag}.text`)}
    />
  ));
}
