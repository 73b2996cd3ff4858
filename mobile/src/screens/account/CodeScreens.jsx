import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RequestFormScreen } from '../../components/form/RequestForm';
import { EmailField, TextField } from '../../components/form/TextField';
import { useCodeRedemptionForm } from '../../hooks/usePasswordForms';
import { FormIntroduction } from './FormIntroduction';
import { NewPasswordField } from './NewPasswordField';

function CodeForm({ title, introduction, initialEmail = '', onRequestCode }) {
  const { t } = useTranslation();
  const requestForm = useCodeRedemptionForm({ initialEmail });
  const { form, submit } = requestForm;
  return (
    <RequestFormScreen
      title={title}
      requestForm={requestForm}
      submitLabel={t('account.savePassword')}
    >
      <FormIntroduction {...introduction} />
      <EmailField
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <TextField
        name="code"
        label={t('account.code')}
        icon="key-outline"
        placeholder={t('account.codePlaceholder')}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField onSubmit={submit} />
      <Button
        variant="link"
        label={t('account.requestNewCode')}
        onPress={() => onRequestCode(form.getValues('email'))}
      />
    </RequestFormScreen>
  );
}

export function AcceptInvitationScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <CodeForm
      title={t('account.invitation.title')}
      introduction={{
        icon: 'boat-outline',
        title: t('account.invitation.heading'),
        text: t('account.invitation.text'),
      }}
      onRequestCode={(email) => navigation.navigate('ForgotPassword', { email })}
    />
  );
}

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <CodeForm
      title={t('account.reset.title')}
      introduction={{
        icon: 'mail-unread-outline',
        title: t('account.reset.heading'),
        text: t('account.reset.text'),
      }}
      initialEmail={route.params.email}
      onRequestCode={() => navigation.goBack()}
    />
  );
}
