import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SpacedRow } from '../../components/SpacedRow';
import { StatusPill } from '../../components/StatusPill';
import { formatKg } from '../../domain/numbers';
import { useReference } from '../../hooks/useReference';

function getBalanceAppearance(remainingKg, isReceiverMissing) {
  if (remainingKg < 0) return { key: 'over', tone: 'danger', icon: 'warning-outline' };
  if (remainingKg > 0) return { key: 'remaining', tone: 'warning', icon: 'pie-chart-outline' };
  if (isReceiverMissing) return { key: 'noReceiver', tone: 'neutral', icon: 'storefront-outline' };
  return { key: 'complete', tone: 'success', icon: 'checkmark' };
}

/** A landed species and what is left of it to assign. `children` are its lines. */
export function SpeciesDisposalCard({ balance, isReceiverMissing, onAddLine, children }) {
  const { t } = useTranslation();
  const speciesName = useReference().getSpeciesName(balance.species);
  const { key, tone, icon } = getBalanceAppearance(balance.remainingKg, isReceiverMissing);
  const weight = formatKg(Math.abs(balance.remainingKg));
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {speciesName}
        </AppText>
        <SpacedRow aria-live="polite" style={styles.balance}>
          <AppText color="textMuted">
            {t('disposal.landed', { weight: formatKg(balance.landedKg) })}
          </AppText>
          <StatusPill tone={tone} icon={icon} label={t(`disposal.balance.${key}`, { weight })} />
        </SpacedRow>
      </View>
      {children}
      <Button
        variant="link"
        icon="add-circle-outline"
        label={t('disposal.addReceiver')}
        aria-label={t('disposal.addReceiverOf', { species: speciesName })}
        onPress={onAddLine}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 8 },
  heading: { gap: 4, marginBottom: 4 },
  balance: { rowGap: 4 },
});
