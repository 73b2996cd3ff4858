import { useTranslation } from 'react-i18next';
import { StatusPill } from '../StatusPill';

export const STATE_APPEARANCES = {
  queued: { tone: 'warning', icon: 'time-outline' },
  sending: { tone: 'warning', icon: 'arrow-up-circle-outline' },
  received: { tone: 'success', icon: 'checkmark' },
  acknowledged: { tone: 'success', icon: 'checkmark-done' },
  queried: { tone: 'warning', icon: 'chatbubble-outline' },
  failed: { tone: 'danger', icon: 'close-circle-outline' },
};

export function SubmissionStatePill({ state }) {
  const { t } = useTranslation();
  return <StatusPill {...STATE_APPEARANCES[state]} label={t(`submission.states.${state}`)} />;
}
