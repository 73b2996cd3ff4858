import { isReceived } from '../domain/submissions';
import { useApiQuery } from './useApi';
import { useAuthorities } from './useAuthorities';
import { useOperations } from './useOperations';
import { useOutboxItems, useUserScope } from './useRuntime';
import { useSubmissions } from './useSubmissions';

/**
 * One of the fisher's submissions, from whichever source has it, and its `operation`.
 * The server is asked only for one that is not on the phone.
 */
export function useSubmission(submissionId) {
  const { user } = useUserScope();
  const { vessels, primaryLicence } = useAuthorities();
  const { operations } = useOperations();
  const { submissions } = useSubmissions();
  const outboxItems = useOutboxItems();

  const copies = [
    ...submissions,
    ...operations.flatMap((operation) => operation.submissions),
    ...outboxItems,
  ].filter(({ id }) => id === submissionId);
  const storedSubmission = copies.find(isReceived) ?? copies[0];
  const query = useApiQuery({
    topic: 'submissions',
    path: `/me/submissions/${submissionId}`,
    enabled: !storedSubmission,
  });

  const submission = storedSubmission ?? query.data;
  const operation = operations.find(({ id }) => id === submission?.operationId);
  const vesselId = submission?.content.vesselId ?? operation?.vesselId;
  // An outbox item lacks the fields that the server adds.
  const localFields = {
    fisherName: user.displayName,
    licenceNumber: primaryLicence?.number,
    vessel: vessels.find(({ id }) => id === vesselId),
    flags: [],
    events: [],
  };
  return { query, operation, submission: submission && { ...localFields, ...submission } };
}
