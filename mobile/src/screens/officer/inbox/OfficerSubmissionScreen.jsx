import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { useOfficerSubmission } from '../../../hooks/useInbox';
import { StaleDataBanner } from '../components/StaleDataBanner';
import { ReviewActions } from './ReviewActions';
import { SubmissionReview } from './SubmissionReview';

export function OfficerSubmissionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { submissionId, inboxParams } = route.params;
  const query = useOfficerSubmission(submissionId);
  const openSubmission = (id) => navigation.push('OfficerSubmission', { submissionId: id });
  const openNext = (id) =>
    navigation.replace('OfficerSubmission', { submissionId: id, inboxParams });
  return (
    <Screen
      title={query.data?.receiptNo ?? t('inbox.detail.title')}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <ReviewActions submission={query.data} inboxParams={inboxParams} onOpenNext={openNext} />
        )
      }
    >
      <StaleDataBanner query={query} />
      <QueryBoundary query={query}>
        {(submission) => (
          <SubmissionReview submission={submission} onOpenSubmission={openSubmission} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
