import { useTranslation } from 'react-i18next';
import { EmailField, TextField } from '../../../components/form/TextField';

/** Autofill is off, since it would offer the officer's own details. */
export function PersonFields({ requestForm, emailHint }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="displayName"
        label={t('people.name')}
        icon="person-outline"
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => requestForm.form.setFocus('email')}
      />
      <EmailField hint={emailHint} autoComplete="off" returnKeyType="done" />
    </>
  );
}
