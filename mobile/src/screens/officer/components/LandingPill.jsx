import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/StatusPill';
import { useTimeText } from '../../../hooks/useTimeText';

const APPEARANCES = {
  expected: { tone: 'info', icon: 'time-outline' },
  emergency: { tone: 'danger', icon: 'flash-outline' },
  overdue: { tone: 'warning', icon: 'alarm-outline' },
};

/** The time until a boat lands. `remainingMs` is negative once it is overdue. */
export function LandingPill({ remainingMs, isEmergency }) {
  const { t } = useTranslation();
  const { formatDuration } = useTimeText();
  const duration = formatDuration(Math.abs(remainingMs));
  if (remainingMs < 0) {
    return <StatusPill {...APPEARANCES.overdue} label={t('officer.overdue', { duration })} />;
  }
  const appearance = isEmergency ? APPEARANCES.emergency : APPEARANCES.expected;
  return <StatusPill {...appearance} label={t('officer.landingIn', { duration })} />;
}
