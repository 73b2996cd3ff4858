import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SubmissionFormScreen } from '../../components/form/SubmissionFormScreen';
import { TextField } from '../../components/form/TextField';
import { SubmissionContent } from '../../components/submission/SubmissionContent';
import { NoteBox } from '../../components/submission/SubmissionThread';
import { noteSchema } from '../../domain/fieldSchemas';
import { useSubmission } from '../../hooks/useSubmission';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';

const replySchema = object({ note: noteSchema.required('outbox.replyForm.required') });

export function QueryReplyScreen({ route }) {
  const { t } = useTranslation();
  const { submissionId } = route.params;
  const { submission } = useSubmission(submissionId);
  const flow = useSubmissionForm({
    title: t('submission.kinds.query_reply'),
    draftKey: submissionId,
    initialValues: { note: '' },
    buildSchema: () => replySchema,
    buildSubmissions: ({ note }) => [
      { entityType: 'query_reply', content: { submissionId, note } },
    ],
  });
  return (
    <SubmissionFormScreen flow={flow} submitLabel={t('outbox.replyForm.submit')} isAllowedReadOnly>
      {submission?.officerNote && (
        <Card>
          <AppText variant="label">{t('outbox.replyForm.query')}</AppText>
          <NoteBox text={submission.officerNote} />
        </Card>
      )}
      <TextField name="note" label={t('outbox.replyForm.label')} multiline />
      {submission && <SubmissionContent submission={submission} />}
    </SubmissionFormScreen>
  );
}
