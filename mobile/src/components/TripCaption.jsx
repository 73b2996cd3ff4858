import { useTranslation } from 'react-i18next';
import { toBrisbaneDate } from '../domain/time';
import { useTimeText } from '../hooks/useTimeText';
import { AppText } from './AppText';

/** Names the trip that a form or list belongs to. */
export function TripCaption({ operation }) {
  const { t } = useTranslation();
  const { formatDay } = useTimeText();
  const { vesselName, symbol, departAt } = operation;
  const day = formatDay(toBrisbaneDate(departAt), { isMidSentence: true });
  return (
    <AppText variant="secondary" color="textMuted">
      {t('common.tripCaption', { vesselName, symbol, day })}
    </AppText>
  );
}
