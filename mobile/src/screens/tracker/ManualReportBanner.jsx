import { useNavigation } from '@react-navigation/native';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useManualReports } from '../../hooks/useManualReports';
import { DueBanner } from './DueBanner';

function VesselBanner({ vessel }) {
  const navigation = useNavigation();
  const { schedule, lastReport, nowMs } = useManualReports(vessel);
  if (!schedule) return null;
  return (
    <DueBanner
      schedule={schedule}
      lastReport={lastReport}
      nowMs={nowMs}
      onPress={() => navigation.navigate('ManualReport')}
    />
  );
}

/** Home's shortcut to the form, shown while manual reports are owed. */
export function ManualReportBanner() {
  const { primaryVessel } = useAuthorities();
  return primaryVessel ? <VesselBanner vessel={primaryVessel} /> : null;
}
