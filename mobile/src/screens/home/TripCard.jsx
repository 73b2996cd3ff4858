import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SpacedRow } from '../../components/SpacedRow';
import { Touchable } from '../../components/Touchable';
import { getTripDayNumber } from '../../domain/operations';
import { isReceived } from '../../domain/submissions';
import { getNextAction } from '../../domain/tripProgress';
import { useNow } from '../../hooks/useNow';
import { useReference } from '../../hooks/useReference';
import { useTimeText } from '../../hooks/useTimeText';
import { createThemedStyles } from '../../theme';
import { getResendRoute } from '../outbox/SubmissionActions';
import { HeroCard } from './HeroCard';
import { TripSteps } from './TripSteps';

/** Returns the `label` of the operation's next action, and `open`, which goes to its form. */
export function useNextAction(operation) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortTime } = useTimeText();
  const nowMs = useNow();
  const { step, deadlineMs } = getNextAction(operation, useReference());
  const operationId = operation.id;

  function getLabel() {
    if (!deadlineMs) return t(`home.actions.${step}`);
    if (deadlineMs < nowMs) return t('home.actions.priorOverdue');
    return t('home.actions.priorBy', { time: formatShortTime(deadlineMs) });
  }

  function open() {
    if (step === 'fixPreTrip') navigation.navigate(...getResendRoute(operation.preTripNotice));
    else if (step === 'disposal') navigation.navigate('Disposal', { operationId });
    else navigation.navigate('QuotaNotice', { kind: step, operationId });
  }
  return { label: getLabel(), open };
}

function StatusBadge({ operation: { status, preTripNotice } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`home.statuses.${status}`);
  const isSent = isReceived(preTripNotice);
  return (
    <View style={[styles.badge, !isSent && styles.unsentBadge]}>
      <AppText variant="chip" color="onAccent">
        {isSent ? label : t('home.statuses.unsent', { label })}
      </AppText>
    </View>
  );
}

function TripSummary({ operation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { findFishery } = useReference();
  const { formatDayAndTime, formatShortTime } = useTimeText();
  const dayNumber = getTripDayNumber(operation, useNow());
  const { symbol, status, landingPlace, departAt } = operation;
  const landingTime = operation.landedAt ?? operation.expectedLandAt;

  const progressText = dayNumber
    ? t('home.dayNumber', { dayNumber })
    : t('home.leaves', { time: formatShortTime(departAt) });
  const captionParts = [
    status === 'active' && progressText,
    symbol,
    findFishery(operation.fishery)?.name,
  ];
  const landingParts = [
    t(status === 'active' ? 'home.landingAt' : 'home.landedAt', { landingPlace }),
    landingTime && formatDayAndTime(landingTime, { isMidSentence: true }),
  ];

  return (
    <>
      <SpacedRow>
        <AppText variant="secondary" color="onHeroMuted" style={styles.shrinkingText}>
          {captionParts.filter(Boolean).join(' · ')}
        </AppText>
        <StatusBadge operation={operation} />
      </SpacedRow>
      <AppText variant="headline" color="onHero">
        {operation.vesselName}
      </AppText>
      <View style={styles.landingRow}>
        <Icon name="location-outline" size={16} color="onHeroMuted" />
        <AppText variant="secondary" color="onHeroMuted" style={styles.shrinkingText}>
          {landingParts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </>
  );
}

export function TripCard({ operation, isReadOnly }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const nextAction = useNextAction(operation);
  return (
    <HeroCard>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('TripDetail', { operationId: operation.id })}
      >
        <TripSummary operation={operation} />
      </Touchable>
      <TripSteps operation={operation} />
      {!isReadOnly && (
        <Button variant="accent" label={nextAction.label} onPress={nextAction.open} />
      )}
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: 2 },
  shrinkingText: { flexShrink: 1 },
  landingRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 16,
    backgroundColor: colors.accent,
  },
  unsentBadge: { backgroundColor: colors.heroWarning },
}));
