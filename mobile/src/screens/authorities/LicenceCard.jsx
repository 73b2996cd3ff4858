import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { LicenceStatusPill } from '../../components/LicenceStatusPill';
import { SpacedRow } from '../../components/SpacedRow';
import { formatExpiry } from '../../domain/admin/licences';
import { getLicenceStatus, isExpiringSoon } from '../../domain/eligibility';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles, RADIUS } from '../../theme';
import { SymbolList } from './SymbolList';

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
        <SpacedRow style={styles.numberRow}>
          <AppText variant="headline" color="onHero" selectable style={styles.number}>
            {licence.number}
          </AppText>
          <LicenceStatusPill licence={licence} />
        </SpacedRow>
      </View>
      <KeyValueRow label={t('authorities.holder')} value={licence.holderName} />
      <KeyValueRow
        label={t('authorities.expiry')}
        value={formatExpiry(licence.expiry)}
        valueColor={status === 'expired' ? 'danger' : 'text'}
      />
      {isExpiringSoon(licence, nowMs) && (
        <Banner tone="warning" icon="calendar-outline" text={t('authorities.expiryWarning')} />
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
  numberRow: { rowGap: 4 },
  number: { flexShrink: 1 },
}));
