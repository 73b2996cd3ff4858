import { useTranslation } from 'react-i18next';
import { RequestFormSheet } from '../../../components/form/RequestForm';
import { useEditPersonForm } from '../../../hooks/usePeople';
import { PersonFields } from './PersonFields';

export function EditPersonSheet({ person, onClose }) {
  const { t } = useTranslation();
  const requestForm = useEditPersonForm(person, { onSaved: onClose });
  const hintKey = person.status === 'invited' ? 'invitedEmailHint' : 'emailHint';
  return (
    <RequestFormSheet
      title={t('people.edit.title')}
      requestForm={requestForm}
      submitLabel={t('people.edit.submit')}
      onClose={onClose}
    >
      <PersonFields requestForm={requestForm} emailHint={t(`people.edit.${hintKey}`)} />
    </RequestFormSheet>
  );
}
