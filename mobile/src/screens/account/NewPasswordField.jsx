import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/form/TextField';
import { MIN_PASSWORD_LENGTH } from '../../domain/accounts';

export function NewPasswordField({ onSubmit }) {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="newPassword"
      label={t('account.newPassword')}
      hint={t('account.newPasswordHint', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
