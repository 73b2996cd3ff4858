import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before an action that is hard to undo. `children` go between the message and the buttons. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isLoading,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
