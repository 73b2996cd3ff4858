import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmailField, PasswordField } from '../../components/form/TextField';
import { Logo } from '../../components/Logo';
import { PlainScreen } from '../../components/PlainScreen';
import { useLoginForm } from '../../hooks/useLoginForm';
import { CONTROL_HEIGHT } from '../../theme';

export function LoginScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, errorText, isSubmitting, submit, hasSessionEnded } = useLoginForm();
  return (
    <PlainScreen>
      <View style={styles.brand}>
        <Logo size={88} />
        <AppText variant="figure" role="heading">
          {t('common.appName')}
        </AppText>
        <AppText color="textMuted" style={styles.tagline}>
          {t('auth.tagline')}
        </AppText>
      </View>
      {hasSessionEnded && <Banner tone="warning" text={t('auth.sessionEnded')} />}
      <FormProvider {...form}>
        <EmailField
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          name="password"
          label={t('auth.password')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </FormProvider>
      <Button
        variant="link"
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        style={styles.forgotLink}
      />
      {errorText && <Banner tone="danger" text={errorText} />}
      <Button
        label={t('auth.logIn')}
        isLoading={isSubmitting}
        onPress={submit}
        style={styles.pill}
      />
      <Button
        variant="link"
        label={t('auth.acceptInvitation')}
        onPress={() => navigation.navigate('AcceptInvitation')}
        style={styles.invitationLink}
      />
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 8, marginBottom: 12 },
  tagline: { textAlign: 'center' },
  forgotLink: { alignSelf: 'flex-end', marginVertical: -8 },
  pill: { borderRadius: CONTROL_HEIGHT / 2 },
  invitationLink: { justifyContent: 'center' },
});
