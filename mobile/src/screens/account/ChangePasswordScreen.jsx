import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RequestFormScreen } from '../../components/form/RequestForm';
import { PasswordField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { usePasswordChangeForm } from '../../hooks/usePasswordForms';
import { FormIntroduction } from './FormIntroduction';
import { NewPasswordField } from './NewPasswordField';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const [isChanged, setIsChanged] = useState(false);
  const requestForm = usePasswordChangeForm({ onChanged: () => setIsChanged(true) });
  const title = t('account.change.title');

  if (isChanged) {
    return (
      <Screen
        title={title}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t('account.change.done')}
          hint={t('account.change.doneHint')}
        />
      </Screen>
    );
  }
  return (
    <RequestFormScreen
      title={title}
      requestForm={requestForm}
      submitLabel={t('account.change.submit')}
    >
      <FormIntroduction
        icon="phone-portrait-outline"
        title={t('account.change.heading')}
        text={t('account.change.text')}
      />
      <PasswordField
        name="currentPassword"
        label={t('account.change.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => requestForm.form.setFocus('newPassword')}
      />
      <NewPasswordField onSubmit={requestForm.submit} />
    </RequestFormScreen>
  );
}
