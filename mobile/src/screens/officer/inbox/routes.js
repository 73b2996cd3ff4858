import { ExportsScreen } from './ExportsScreen';
import { OfficerSubmissionScreen } from './OfficerSubmissionScreen';

export const inboxScreens = {
  OfficerSubmission: OfficerSubmissionScreen,
  Exports: ExportsScreen,
};
