import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { SpacedRow } from '../../components/SpacedRow';
import { StatusPill } from '../../components/StatusPill';
import { getLicenceStatus, isExpiringSoon } from '../../domain/eligibility';
import { countDaysBetween, formatCalendarDate, toBrisbaneDate } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles, RADIUS } from '../../theme';
import { SymbolList } from './SymbolList';

const STATUS_APPEARANCES = {
  active: { tone: 'success', icon: 'checkmark-circle-outline' },
  suspended: { tone: 'danger', icon: 'pause-circle-outline' },
  expired: { tone: 'danger', icon: 'close-circle-outline' },
};

export function LicenceCard({ licence }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow();
  const status = getLicenceStatus(licence, nowMs);
  return (
    <Card>
      <View style={styles.band}>
        <AppText variant="note" color="onHeroMuted" role="heading">
          {t(`authorities.types.${licence.type}`)}
        </AppText>
        <SpacedRow>
          <AppText variant="headline" color="onHero" selectable style={styles.number}>
            {licence.number}
          </AppText>
          <StatusPill {...STATUS_APPEARANCES[status]} label={t(`authorities.statuses.${status}`)} />
        </SpacedRow>
      </View>
      <KeyValueRow label={t('authorities.holder')} value={licence.holderName} />
      <KeyValueRow
        label={t('authorities.expiry.label')}
        value={formatCalendarDate(licence.expiry, 'd MMM yyyy')}
        valueColor={status === 'expired' ? 'danger' : 'text'}
      />
      {isExpiringSoon(licence, nowMs) && (
        <Banner tone="warning" icon="calendar-outline"
          title={t('authorities.expiry.warning', { count: countDaysBetween(toBrisbaneDate(nowMs), licence.expiry) })}
          text={t('authorities.expiry.hint')} />
      )}
      {licence.type === 'primary' && (
        <>
          <Divider />
          <SymbolList licence={licence} />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: {
    gap: 4,
    margin: -16,
    marginBottom: 4,
    padding: 16,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    backgroundColor: colors.hero,
  },
  number: { flexShrink: 1 },
}));
