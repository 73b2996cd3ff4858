import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPosition } from '../../domain/position';
import { useTimeText } from '../../hooks/useTimeText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListRow, RowCard } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { SUBMISSION_ICONS } from '../submission/submissionIcons';
import { SubmissionStatePill } from '../submission/SubmissionStatePill';

const COLLAPSED_ROW_COUNT = 5;

/** A vessel's manual reports, each with its delivery state. */
export function ManualReportList({ reports, emptyText, onOpen }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownReports = isExpanded ? reports : reports.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionTitle>{t('tracker.reports.title')}</SectionTitle>
      {reports.length === 0 ? (
        <AppText color="textMuted">{emptyText}</AppText>
      ) : (
        <RowCard>
          {shownReports.map((report) => (
            <ListRow
              key={report.id}
              icon={SUBMISSION_ICONS.manual_position_report}
              title={formatDayAndTime(report.at)}
              subtitle={formatPosition(report)}
              status={<SubmissionStatePill state={report.state} />}
              onPress={() => onOpen(report.id)}
            />
          ))}
        </RowCard>
      )}
      {shownReports.length < reports.length && (
        <Button
          variant="outline"
          label={t('tracker.reports.showEarlier')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
