import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChipRow } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { SpacedRow } from '../../../components/SpacedRow';
import { StatusPill } from '../../../components/StatusPill';
import { formatKg } from '../../../domain/numbers';
import { sumLineWeights } from '../../../domain/submissions';
import { formatClockTime, toBrisbaneDate, toMs } from '../../../domain/time';
import { useNow } from '../../../hooks/useNow';
import { useTimeText } from '../../../hooks/useTimeText';
import { useWeightListFormatter } from '../../../hooks/useWeightListFormatter';
import { createThemedStyles } from '../../../theme';
import { LandingPill } from '../components/LandingPill';

function FactRow({ icon, color = 'text', title, text }) {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} color={color === 'text' ? 'textMuted' : color} />
      <View style={styles.factText}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {text}
        </AppText>
      </View>
    </View>
  );
}

function OnBoardRow({ onBoard: { source, lines } }) {
  const { t } = useTranslation();
  const formatWeightList = useWeightListFormatter();
  if (lines.length === 0) {
    return (
      <FactRow
        icon="fish-outline"
        title={t('arrivals.noCatch')}
        text={t(`arrivals.noCatchHints.${source}`)}
      />
    );
  }
  return (
    <FactRow
      icon="fish-outline"
      title={t(`arrivals.onBoard.${source}`, { weight: formatKg(sumLineWeights(lines)) })}
      text={formatWeightList(lines)}
    />
  );
}

/** `isOpen` marks the card whose notice is beside the list. */
export function ArrivalCard({ arrival, isOpen, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow();
  const { formatDay } = useTimeText();
  const { vessel, expectedLandAt, emergencyReason, amendment } = arrival;
  const landingDate = toBrisbaneDate(expectedLandAt);
  return (
    <Card
      onPress={onPress}
      style={[styles.card, emergencyReason && styles.emergency, isOpen && styles.open]}
    >
      <View>
        <SpacedRow>
          <AppText variant="title" style={styles.heading}>
            {vessel.name}
          </AppText>
          <AppText variant="title" style={styles.heading}>
            {formatClockTime(expectedLandAt)}
          </AppText>
        </SpacedRow>
        <SpacedRow>
          <AppText variant="secondary" color="textMuted" style={styles.heading}>
            {`${vessel.mark} · ${arrival.fisherName}`}
          </AppText>
          <AppText variant="label" color="info" style={styles.heading}>
            {arrival.landingPlace}
          </AppText>
        </SpacedRow>
      </View>
      <ChipRow>
        <LandingPill
          remainingMs={toMs(expectedLandAt) - nowMs}
          isEmergency={Boolean(emergencyReason)}
        />
        {landingDate !== toBrisbaneDate(nowMs) && (
          <StatusPill tone="neutral" icon="calendar-outline" label={formatDay(landingDate)} />
        )}
      </ChipRow>
      <Divider />
      {emergencyReason && (
        <FactRow
          icon="warning-outline"
          color="danger"
          title={t('submission.kinds.emergency')}
          text={emergencyReason}
        />
      )}
      {amendment && (
        <FactRow
          icon="swap-horizontal-outline"
          color="warning"
          title={t(
            amendment.oldPlace === amendment.newPlace
              ? 'arrivals.timeChanged'
              : 'arrivals.placeChanged',
            amendment,
          )}
          text={amendment.reason}
        />
      )}
      <OnBoardRow onBoard={arrival.onBoard} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 14, borderWidth: 2, borderColor: colors.surface },
  emergency: { borderColor: colors.danger },
  open: { borderColor: colors.primary },
  heading: { flexShrink: 1 },
  fact: { flexDirection: 'row', gap: 12 },
  factText: { flex: 1 },
}));
