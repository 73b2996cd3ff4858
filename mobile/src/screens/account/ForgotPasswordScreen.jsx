import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RequestFormScreen } from '../../components/form/RequestForm';
import { EmailField } from '../../components/form/TextField';
import { useResetRequestForm } from '../../hooks/usePasswordForms';
import { FormIntroduction } from './FormIntroduction';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const openCodeForm = (email) => navigation.navigate('ResetPassword', { email });
  const requestForm = useResetRequestForm({
    initialEmail: route.params?.email ?? '',
    onSent: openCodeForm,
  });
  return (
    <RequestFormScreen
      title={t('account.forgot.title')}
      requestForm={requestForm}
      submitLabel={t('account.forgot.submit')}
    >
      <FormIntroduction
        icon="key-outline"
        title={t('account.forgot.heading')}
        text={t('account.forgot.text')}
      />
      <EmailField returnKeyType="send" onSubmitEditing={requestForm.submit} />
      <Button
        variant="link"
        label={t('account.forgot.haveCode')}
        onPress={() => openCodeForm(requestForm.form.getValues('email'))}
      />
    </RequestFormScreen>
  );
}
