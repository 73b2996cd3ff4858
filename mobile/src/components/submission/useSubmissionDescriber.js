import { useTranslation } from 'react-i18next';
import { getSubmissionKind } from '../../domain/submissions';
import { useReference } from '../../hooks/useReference';
import { useTimeText } from '../../hooks/useTimeText';
import { DESCRIBER_BY_ENTITY_TYPE } from './submissionDescribers';
import { SUBMISSION_ICONS } from './submissionIcons';

function removeEmptyRows(sections) {
  return sections
    .map((rows) => rows.filter(([, value]) => Boolean(value)))
    .filter((rows) => rows.length > 0);
}

/**
 * Returns a function that gives a submission's `title`, `icon`, `summary` and `sections`.
 * With `hasFullTimes`, times carry their date and never say "today".
 */
export function useSubmissionDescriber({ hasFullTimes = false } = {}) {
  const { t } = useTranslation();
  const reference = useReference();
  const { formatDayAndTime, formatFullTime, formatShortTime } = useTimeText();
  const formatInstant = hasFullTimes ? formatFullTime : formatDayAndTime;
  const formatTime = (instant) => instant && formatInstant(instant);

  return (submission) => {
    const kind = getSubmissionKind(submission);
    const describe = DESCRIBER_BY_ENTITY_TYPE[submission.entityType];
    const { summary, sections } = describe(submission.content, {
      t,
      reference,
      formatTime,
      formatShortTime,
    });
    return {
      title: t(`submission.kinds.${kind}`),
      icon: SUBMISSION_ICONS[kind],
      summary,
      sections: removeEmptyRows(sections),
    };
  };
}
