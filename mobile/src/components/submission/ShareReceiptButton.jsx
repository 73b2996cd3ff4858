import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { useTimeText } from '../../hooks/useTimeText';
import { renderReceiptHtml } from '../../services/receiptHtml';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { useSubmissionDescriber } from './useSubmissionDescriber';

/**
 * Shares a submission as a PDF, which says so if Fisheries has not received it.
 * `submission` needs `fisherName`, `licenceNumber` and `vessel`, as `useSubmission` gives them.
 */
export function ShareReceiptButton({ submission, label, variant = 'outline' }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { formatFullTime } = useTimeText();
  const { title, sections } = useSubmissionDescriber({ hasFullTimes: true })(submission);
  const sharing = useMutation({ mutationFn: (pdf) => files.sharePdf(pdf) });

  function sharePdf() {
    const { receiptNo, receivedAt, submittedAt, fisherName, licenceNumber, vessel } = submission;
    const identityRows = [
      [t('submission.labels.fisher'), fisherName],
      [t('submission.labels.licence'), licenceNumber],
      [t('submission.labels.boat'), vessel && `${vessel.name} ${vessel.mark}`],
      [t('submission.labels.submittedAt'), formatFullTime(submittedAt)],
    ].filter(([, value]) => value);
    const status = receiptNo
      ? t('submission.pdf.received', { receiptNo, time: formatFullTime(receivedAt) })
      : t('submission.pdf.unsent');
    sharing.mutate({
      html: renderReceiptHtml({ title, status, sections: [identityRows, ...sections] }),
      fileName: `${receiptNo ?? title}.pdf`,
    });
  }

  return (
    <>
      {sharing.isError && <Banner tone="danger" text={t('submission.pdf.failed')} />}
      <Button
        variant={variant}
        icon="share-outline"
        label={label ?? t('submission.pdf.share')}
        isLoading={sharing.isPending}
        onPress={sharePdf}
      />
    </>
  );
}
