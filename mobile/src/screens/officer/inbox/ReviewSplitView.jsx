import { useNavigation } from '@react-navigation/native';
import { useOfficerSubmission } from '../../../hooks/useInbox';
import { DetailPane, SplitView, useSplitView } from '../components/SplitView';
import { ReviewActions } from './ReviewActions';
import { SubmissionReview } from './SubmissionReview';

/** The result of `useSplitView` for submissions. `inboxParams` are those of the inbox's list. */
export function useReviewSplitView(inboxParams) {
  const navigation = useNavigation();
  const splitView = useSplitView((submissionId) =>
    navigation.navigate('OfficerSubmission', { submissionId, inboxParams }),
  );
  return { ...splitView, inboxParams };
}

function ReviewPane({ openId, openItem, inboxParams }) {
  const query = useOfficerSubmission(openId);
  const footer = query.data && (
    <ReviewActions submission={query.data} inboxParams={inboxParams} onOpenNext={openItem} />
  );
  return (
    <DetailPane query={query} footer={footer}>
      {(submission) => <SubmissionReview submission={submission} onOpenSubmission={openItem} />}
    </DetailPane>
  );
}

/** `children` is the list, and `splitView` comes from `useReviewSplitView`. */
export function ReviewSplitView({ splitView, placeholder, children }) {
  const { openId } = splitView;
  return (
    <SplitView
      detail={openId && <ReviewPane key={openId} {...splitView} />}
      placeholder={placeholder}
    >
      {children}
    </SplitView>
  );
}
