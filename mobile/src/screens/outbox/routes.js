import { QueryReplyScreen } from './QueryReplyScreen';
import { SubmissionDetailScreen } from './SubmissionDetailScreen';
import { SubmissionResultScreen } from './SubmissionResultScreen';

export const outboxScreens = {
  SubmissionResult: SubmissionResultScreen,
  SubmissionDetail: SubmissionDetailScreen,
  QueryReply: QueryReplyScreen,
};
