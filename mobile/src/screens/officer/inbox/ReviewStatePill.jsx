import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/StatusPill';
import { SubmissionStatePill } from '../../../components/submission/SubmissionStatePill';
import { awaitsReview, hasUnreviewedReply } from '../../../domain/inbox';

/** The state as an officer reads it: "received" is good news for a fisher, but work for them. */
export function ReviewStatePill({ submission }) {
  const { t } = useTranslation();
  if (!awaitsReview(submission)) return <SubmissionStatePill state={submission.state} />;
  return hasUnreviewedReply(submission) ? (
    <StatusPill tone="info" icon="arrow-undo-outline" label={t('inbox.replied')} />
  ) : (
    <StatusPill tone="info" icon="eye-outline" label={t('inbox.states.received')} />
  );
}
