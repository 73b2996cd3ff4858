import { useTranslation } from 'react-i18next';
import { isUnsent } from '../domain/submissions';
import { useOutboxItems, useSession } from '../hooks/useRuntime';
import { Banner } from './Banner';
import { ConfirmSheet } from './ConfirmSheet';

/** Confirms signing out, and warns about items that Fisheries does not have. */
export function LogOutSheet({ onClose }) {
  const { t } = useTranslation();
  const logOut = useSession((session) => session.logOut);
  const unsentItems = useOutboxItems().filter(isUnsent);
  return (
    <ConfirmSheet
      title={t('auth.logOut.title')}
      message={t('auth.logOut.message')}
      confirmLabel={t('auth.logOut.confirm')}
      onConfirm={logOut}
      onClose={onClose}
    >
      {unsentItems.length > 0 && (
        <Banner
          tone="warning"
          title={t('auth.logOut.unsent', { count: unsentItems.length })}
          text={t('auth.logOut.unsentHint')}
        />
      )}
    </ConfirmSheet>
  );
}
