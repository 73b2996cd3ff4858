import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { PhoneFisheriesButton } from '../../components/PhoneFisheriesButton';
import { getDeliveryDeadlineMs } from '../../domain/deadlines';
import { useNow } from '../../hooks/useNow';
import { useReference } from '../../hooks/useReference';
import { useTimeText } from '../../hooks/useTimeText';

/** Tells the fisher by when Fisheries needs an unsent `submission`, and offers to phone it in. */
export function DeadlineBanner({ submission }) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeText();
  const { contactPhone } = useReference();
  const nowMs = useNow();
  const deadlineMs = getDeliveryDeadlineMs(submission);
  if (deadlineMs === null) return null;

  const textKey = deadlineMs > nowMs ? 'outbox.result.deadline' : 'outbox.result.overdue';
  return (
    <>
      <Banner
        tone="warning"
        icon="alarm-outline"
        title={t(textKey, { deadline: formatShortTime(deadlineMs) })}
        text={contactPhone && t(`${textKey}Hint`, { phone: contactPhone })}
      />
      <PhoneFisheriesButton />
    </>
  );
}
