import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextBox } from '../InputFrame';
import { FormField } from './FormField';

/** The text input of the form value `name`. Other props go to `TextBox`. */
export function TextField({ name, label, hint, below, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FormField label={label} hint={hint} error={fieldState.error} below={below}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </FormField>
  );
}

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('fields.email')}
      icon="mail-outline"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ autoComplete = 'current-password', ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoComplete={autoComplete}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textMuted"
          label={t(isVisible ? 'fields.hideCharacters' : 'fields.showCharacters')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
