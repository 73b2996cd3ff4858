import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { RequestFormSheet } from '../../../components/form/RequestForm';
import { TextField } from '../../../components/form/TextField';
import { noteSchema } from '../../../domain/fieldSchemas';
import { useReviewAction } from '../../../hooks/useInbox';
import { useRequestForm } from '../../../hooks/useRequestForm';

const querySchema = object({ note: noteSchema.required('inbox.query.noteRequired') });

export function QuerySheet({ submission, onClose }) {
  const { t } = useTranslation();
  const querying = useReviewAction(submission.id, 'query');
  const requestForm = useRequestForm({
    schema: querySchema,
    initialValues: { note: '' },
    send: (values) => querying.mutateAsync(values).then(onClose),
  });
  return (
    <RequestFormSheet
      title={t('inbox.query.title', { name: submission.fisherName })}
      requestForm={requestForm}
      submitLabel={t('inbox.query.send')}
      onClose={onClose}
    >
      <TextField
        name="note"
        label={t('inbox.query.note')}
        hint={t('inbox.query.hint')}
        multiline
        autoFocus
      />
    </RequestFormSheet>
  );
}
