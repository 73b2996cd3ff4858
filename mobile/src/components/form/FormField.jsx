import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRevealedView } from '../../hooks/useReveal';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** `message` is an i18next key, `{ key, values }`, or `{ text }` from the server. */
function translateMessage(t, message) {
  if (typeof message === 'string') return t(message);
  return message.text ?? t(message.key, message.values);
}

function RevealedError({ message }) {
  const { t } = useTranslation();
  const { submitCount } = useFormState();
  const text = translateMessage(t, message);
  const viewRef = useRevealedView(text, submitCount);
  return (
    <View ref={viewRef} accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" color="danger" size={18} style={styles.errorIcon} />
      <AppText variant="secondary" color="danger" style={styles.errorText}>
        {text}
      </AppText>
    </View>
  );
}

/** Shows a react-hook-form `error`, if any, and scrolls the form's first one into view. */
export function FieldError({ error }) {
  return error?.message ? <RevealedError message={error.message} /> : null;
}

/** A label over `children`, then the error or the `hint`, then `below` (quick choices). */
export function FormField({ label, hint, error, below, children }) {
  return (
    <View style={styles.field}>
      {label && <AppText variant="label">{label}</AppText>}
      {children}
      <FieldError error={error} />
      {hint && !error && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8, marginTop: 4 },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { marginTop: 1 },
  errorText: { flex: 1 },
});
