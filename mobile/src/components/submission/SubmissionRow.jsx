import { ListRow } from '../ListRow';
import { STATE_APPEARANCES, SubmissionStatePill } from './SubmissionStatePill';
import { useSubmissionDescriber } from './useSubmissionDescriber';

/** A submission with its delivery state. `subtitle` replaces its summary. */
export function SubmissionRow({ submission, subtitle, ...rowProps }) {
  const { title, icon, summary } = useSubmissionDescriber()(submission);
  return (
    <ListRow
      icon={icon}
      tone={STATE_APPEARANCES[submission.state].tone}
      title={title}
      subtitle={subtitle ?? summary}
      status={<SubmissionStatePill state={submission.state} />}
      {...rowProps}
    />
  );
}
