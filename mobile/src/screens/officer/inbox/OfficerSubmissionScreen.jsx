import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { useOfficerSubmission } from '../../../hooks/useInbox';
import { StaleDataLabel } from './LiveStatus';
import { ReviewActions } from './ReviewActions';
import { SubmissionReview } from './SubmissionReview';

export function OfficerSubmissionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useOfficerSubmission(route.params.submissionId);
  const openSubmission = (submissionId) => navigation.push('OfficerSubmission', { submissionId });
  return (
    <Screen
      title={query.data?.receiptNo ?? t('inbox.detail.title')}
      onRefresh={query.refetch}
      footer={query.data && <ReviewActions submission={query.data} />}
    >
      <StaleDataLabel query={query} />
      <QueryBoundary query={query}>
        {(submission) => (
          <SubmissionReview submission={submission} onOpenSubmission={openSubmission} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
