import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipRow } from '../../components/Chip';
import { StatusPill } from '../../components/StatusPill';
import { isUnsent } from '../../domain/submissions';

const STATUS_APPEARANCES = {
  active: { tone: 'info', icon: 'navigate-outline' },
  landed: { tone: 'info', icon: 'scale-outline' },
  closed: { tone: 'neutral', icon: 'lock-closed-outline' },
};

/** The operation's status, and how many of its submissions are unsent or queried. */
export function TripPills({ operation }) {
  const { t } = useTranslation();
  const { status, submissions } = operation;
  const unsentCount = submissions.filter(isUnsent).length;
  const queriedCount = submissions.filter(({ state }) => state === 'queried').length;
  return (
    <ChipRow style={styles.pills}>
      <StatusPill {...STATUS_APPEARANCES[status]} label={t(`trips.statuses.${status}`)} />
      {unsentCount > 0 && (
        <StatusPill
          tone="warning"
          icon="time-outline"
          label={t('trips.unsent', { count: unsentCount })}
        />
      )}
      {queriedCount > 0 && (
        <StatusPill
          tone="warning"
          icon="chatbubble-outline"
          label={t('trips.queried', { count: queriedCount })}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ pills: { flexShrink: 1 } });
