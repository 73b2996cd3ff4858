import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { TRACKER_APPEARANCES } from '../../components/tracker/trackerAppearances';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useTracker } from '../../hooks/useTracker';

function VesselWarning({ vessel }) {
  const { t } = useTranslation();
  const { status, tracker } = useTracker(vessel);
  if (status === 'reporting' || status === 'checking') return null;
  const cause = status !== 'unknown' && tracker?.isFeedOutage ? 'feed_outage' : status;
  return (
    <Banner
      tone="warning"
      icon={TRACKER_APPEARANCES[status].icon}
      title={t(`tracker.warnings.${cause}.title`, { vesselName: vessel.name })}
      text={t(`tracker.warnings.${cause}.text`)}
    />
  );
}

/** Warns before a trip that the chosen vessel's tracker is not known to be reporting. */
export function TrackerWarning({ vesselId }) {
  const vessel = useAuthorities().vessels.find(({ id }) => id === vesselId);
  return vessel ? <VesselWarning vessel={vessel} /> : null;
}
