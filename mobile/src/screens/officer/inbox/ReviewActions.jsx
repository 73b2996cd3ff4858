import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { RequestFormSheet } from '../../../components/form/RequestForm';
import { TextField } from '../../../components/form/TextField';
import { noteSchema } from '../../../domain/fieldSchemas';
import { useErrorText } from '../../../hooks/useApi';
import { useReviewAction } from '../../../hooks/useInbox';
import { useRequestForm } from '../../../hooks/useRequestForm';

const querySchema = object({ note: noteSchema.required('inbox.query.noteRequired') });

function QueryButton({ submission }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const querying = useReviewAction(submission.id, 'query');
  // The form outlives the sheet, so closing the sheet keeps the typed note.
  const requestForm = useRequestForm({
    schema: querySchema,
    initialValues: { note: '' },
    async send(values) {
      await querying.mutateAsync(values);
      setIsSheetOpen(false);
      requestForm.form.reset();
    },
  });
  return (
    <>
      <Button
        variant="outline"
        icon="chatbubble-outline"
        label={t('inbox.query.open')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RequestFormSheet
          title={t('inbox.query.title', { name: submission.fisherName })}
          requestForm={requestForm}
          submitLabel={t('inbox.query.send')}
          onClose={() => setIsSheetOpen(false)}
        >
          <TextField
            name="note"
            label={t('inbox.query.note')}
            hint={t('inbox.query.hint')}
            multiline
            autoFocus
          />
        </RequestFormSheet>
      )}
    </>
  );
}

export function ReviewActions({ submission }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const acknowledgement = useReviewAction(submission.id, 'acknowledge');
  const canAcknowledge = submission.state !== 'acknowledged';
  return (
    <>
      {canAcknowledge && acknowledgement.isError && (
        <Banner tone="danger" text={getErrorText(acknowledgement.error)} />
      )}
      <ButtonRow>
        <QueryButton submission={submission} />
        {canAcknowledge && (
          <Button
            label={t('inbox.acknowledge')}
            isLoading={acknowledgement.isPending}
            onPress={() => acknowledgement.mutate()}
          />
        )}
      </ButtonRow>
    </>
  );
}
