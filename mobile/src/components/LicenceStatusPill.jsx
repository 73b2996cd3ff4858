import { useTranslation } from 'react-i18next';
import { getLicenceStatus, isExpiringSoon } from '../domain/eligibility';
import { countDaysBetween, toBrisbaneDate } from '../domain/time';
import { useRuntime } from '../hooks/useRuntime';
import { StatusPill } from './StatusPill';

export const LICENCE_STATUS_STYLES = {
  active: { tone: 'success', icon: 'checkmark-circle-outline' },
  expiring: { tone: 'warning', icon: 'time-outline' },
  suspended: { tone: 'danger', icon: 'ban-outline' },
  expired: { tone: 'neutral', icon: 'close-circle-outline' },
};

/** The status of `licence`, or the days left when an active one is about to expire. */
export function LicenceStatusPill({ licence }) {
  const { t } = useTranslation();
  const nowMs = useRuntime().clock.getNowMs();
  if (isExpiringSoon(licence, nowMs)) {
    const daysLeft = countDaysBetween(toBrisbaneDate(nowMs), licence.expiry);
    const label = t('admin.expiresIn', { count: daysLeft });
    return <StatusPill {...LICENCE_STATUS_STYLES.expiring} label={label} />;
  }
  const status = getLicenceStatus(licence, nowMs);
  return <StatusPill {...LICENCE_STATUS_STYLES[status]} label={t(`admin.statuses.${status}`)} />;
}
