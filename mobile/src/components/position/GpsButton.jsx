import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';

const FAILURE_STATES = ['disabled', 'denied', 'blocked', 'timeout'];

/** Asks for a fix, and explains the `gpsState` of `useGpsFix` when that gave none. */
export function GpsButton({ gpsState, hasFix, onPress }) {
  const { t } = useTranslation();
  const isLocating = gpsState === 'locating';
  const idleLabel = t(hasFix ? 'position.gps.update' : 'position.gps.use');
  return (
    <>
      <Button
        variant={hasFix ? 'link' : 'outline'}
        icon={hasFix ? 'refresh' : 'locate'}
        label={isLocating ? t('position.gps.locating') : idleLabel}
        isLoading={isLocating}
        onPress={onPress}
      />
      {gpsState === 'undetermined' && (
        <AppText variant="secondary" color="textMuted">
          {t('position.gps.undetermined')}
        </AppText>
      )}
      {FAILURE_STATES.includes(gpsState) && (
        <Banner
          tone="warning"
          title={t(`position.gps.${gpsState}.title`)}
          text={t(`position.gps.${gpsState}.text`)}
        />
      )}
      {gpsState === 'blocked' && (
        <Button
          variant="link"
          icon="settings-outline"
          label={t('position.gps.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </>
  );
}
