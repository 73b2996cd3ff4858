import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/**
 * A question and its two buttons, with `children` between them. An open sheet shows this in place
 * of its content, because iOS cannot close two stacked sheets at once.
 */
export function Confirmation({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  isLoading,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

/** Asks before an action that is hard to undo. */
export function ConfirmSheet({ title, ...confirmationProps }) {
  return (
    <Sheet title={title} onClose={confirmationProps.onClose}>
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}
