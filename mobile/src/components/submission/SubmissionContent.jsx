import { Fragment } from 'react';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { KeyValueRow } from '../KeyValueRow';
import { useSubmissionDescriber } from './useSubmissionDescriber';

/** What the fisher lodged, for any type. `children` are rows above it. */
export function SubmissionContent({ submission, hasFullTimes, children }) {
  const { sections } = useSubmissionDescriber({ hasFullTimes })(submission);
  return (
    <Card>
      {children}
      {sections.map((rows, sectionIndex) => (
        <Fragment key={sectionIndex}>
          {sectionIndex > 0 && <Divider />}
          {rows.map(([label, value], rowIndex) => (
            <KeyValueRow key={rowIndex} label={label} value={value} />
          ))}
        </Fragment>
      ))}
    </Card>
  );
}
