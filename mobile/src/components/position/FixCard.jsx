import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/numbers';
import { formatCoordinate } from '../../domain/position';
import { useTimeText } from '../../hooks/useTimeText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChipRow } from '../Chip';
import { IconButton } from '../IconButton';
import { StatusPill } from '../StatusPill';

// A phone that shares only its approximate location is off by a kilometre or more.
const MAX_PRECISE_ACCURACY_METRES = 200;

/** A GPS fix with its accuracy and time. */
export function FixCard({ position, fix, onEdit }) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeText();
  const isRough = fix.accuracyMetres > MAX_PRECISE_ACCURACY_METRES;
  const accuracyLabel =
    fix.accuracyMetres === null
      ? t('position.fix.noAccuracy')
      : t(isRough ? 'position.fix.rough' : 'position.fix.precise', {
          metres: formatNumber(Math.ceil(fix.accuracyMetres)),
        });
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.coordinates}>
          <AppText variant="header">{formatCoordinate(position.lat, 'lat')}</AppText>
          <AppText variant="header">{formatCoordinate(position.lon, 'lon')}</AppText>
        </View>
        <IconButton icon="create-outline" label={t('position.edit')} onPress={onEdit} />
      </View>
      <ChipRow>
        <StatusPill
          tone={isRough ? 'warning' : 'success'}
          icon={isRough ? 'warning-outline' : 'locate'}
          label={accuracyLabel}
        />
        <AppText variant="secondary" color="textMuted">
          {t('position.fix.takenAt', { time: formatShortTime(fix.takenAt) })}
        </AppText>
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -8 },
  coordinates: { flex: 1 },
});
