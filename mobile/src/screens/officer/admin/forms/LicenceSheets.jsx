import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { renewalSchema, statusChangeSchema, symbolsSchema } from '../../../../domain/admin/forms';
import { formatExpiry, suggestRenewedExpiry } from '../../../../domain/admin/licences';
import { toBrisbaneDate } from '../../../../domain/time';
import { useLicenceAction, useSetSymbols } from '../../../../hooks/useAdminChanges';
import { useRuntime } from '../../../../hooks/useRuntime';
import { ChangeSheet } from './ChangeSheet';
import { ExpiryField, ReasonField } from './fields';
import { SymbolsField } from './SymbolsField';

export function RenewalSheet({ licence, onClose }) {
  const { t } = useTranslation();
  const today = toBrisbaneDate(useRuntime().clock.getNowMs());
  return (
    <ChangeSheet
      title={t('admin.renew.title', { number: licence.number })}
      submitLabel={t('admin.renew.submit')}
      schema={renewalSchema}
      initialValues={{ expiry: suggestRenewedExpiry(licence.expiry, today) }}
      save={useLicenceAction(licence.id, 'renew')}
      onClose={onClose}
    >
      <ExpiryField
        currentExpiry={licence.expiry}
        hint={t('admin.renew.hint', { expiry: formatExpiry(licence.expiry) })}
      />
    </ChangeSheet>
  );
}

/** `action` is `suspend` or `reinstate`. */
export function StatusChangeSheet({ licence, action, onClose }) {
  const { t } = useTranslation();
  return (
    <ChangeSheet
      title={t(`admin.${action}.title`, { number: licence.number })}
      submitLabel={t(`admin.${action}.submit`)}
      submitVariant={action === 'suspend' ? 'danger' : 'primary'}
      schema={statusChangeSchema}
      initialValues={{ reason: '' }}
      save={useLicenceAction(licence.id, action)}
      onClose={onClose}
    >
      <AppText color="textMuted">
        {t(`admin.${action}.effect.${licence.type}`, { name: licence.holderName })}
      </AppText>
      <ReasonField />
    </ChangeSheet>
  );
}

export function SymbolsSheet({ licence, onClose }) {
  const { t } = useTranslation();
  return (
    <ChangeSheet
      title={t('admin.symbols.change')}
      submitLabel={t('admin.symbols.submit')}
      schema={symbolsSchema}
      initialValues={{ symbols: licence.symbols }}
      save={useSetSymbols(licence.id)}
      onClose={onClose}
    >
      <SymbolsField />
    </ChangeSheet>
  );
}
