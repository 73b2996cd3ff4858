import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { SubmissionStatePill } from '../../components/submission/SubmissionStatePill';
import { formatKg } from '../../domain/numbers';
import { sumLineWeights } from '../../domain/submissions';
import { useTimeText } from '../../hooks/useTimeText';

/** One date of the catch log. `submission` is undefined for a missing day. */
export function LogDayRow({ date, dayNumber, submission, onPress }) {
  const { t } = useTranslation();
  const { formatDay } = useTimeText();

  if (!submission) {
    return (
      <ListRow
        icon={onPress ? 'add' : 'remove'}
        tone="warning"
        title={formatDay(date)}
        subtitle={t('effort.dayNumber', { dayNumber })}
        status={
          <StatusPill tone="warning" icon="alert-circle-outline" label={t('effort.notLogged')} />
        }
        onPress={onPress}
      />
    );
  }

  const { content, state } = submission;
  const result = content.noFishingReason
    ? t('submission.noFishing')
    : formatKg(sumLineWeights(content.catch));
  return (
    <ListRow
      icon={content.noFishingReason ? 'pause-outline' : 'fish-outline'}
      tone={content.noFishingReason ? 'neutral' : 'info'}
      title={formatDay(date)}
      subtitle={t('effort.dayResult', { dayNumber, result })}
      status={<SubmissionStatePill state={state} />}
      onPress={onPress}
    />
  );
}
