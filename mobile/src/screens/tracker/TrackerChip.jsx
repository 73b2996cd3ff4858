import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HEADER_MAX_TEXT_SCALE } from '../../components/ScreenHeader';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { TRACKER_APPEARANCES } from '../../components/tracker/trackerAppearances';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useOperations } from '../../hooks/useOperations';
import { useTracker } from '../../hooks/useTracker';
import { MIN_TOUCH_SIZE } from '../../theme';

function VesselChip({ vessel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useTracker(vessel);
  return (
    <Touchable
      style={styles.chip}
      onPress={() => navigation.navigate('Tracker', { vesselId: vessel.id })}
    >
      <StatusPill
        {...TRACKER_APPEARANCES[status]}
        label={t(`tracker.chip.${status}`)}
        maxScale={HEADER_MAX_TEXT_SCALE}
      />
    </Touchable>
  );
}

/** The status of the vessel that is on a trip, or else of the primary vessel. */
export function TrackerChip() {
  const { vessels, primaryVessel } = useAuthorities();
  const trip = useOperations().operations.find(({ status }) => status === 'active');
  const vessel = vessels.find(({ id }) => id === trip?.vesselId) ?? primaryVessel;
  return vessel ? <VesselChip vessel={vessel} /> : null;
}

const styles = StyleSheet.create({ chip: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
