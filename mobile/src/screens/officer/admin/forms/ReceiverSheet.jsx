import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../../../components/form/SwitchField';
import { EmailField, TextField } from '../../../../components/form/TextField';
import { receiverSchema } from '../../../../domain/admin/forms';
import { useSaveReceiver } from '../../../../hooks/useAdminChanges';
import { ChangeSheet } from './ChangeSheet';
import { CodeField } from './fields';

const NEW_RECEIVER = { buyerNumber: '', name: '', email: '', isActive: true };

/** Changes `receiver`, or without one adds a receiver. A buyer number never changes. */
export function ReceiverSheet({ receiver, onClose }) {
  const { t } = useTranslation();
  return (
    <ChangeSheet
      title={
        receiver
          ? t('admin.receivers.editTitle', { buyerNumber: receiver.buyerNumber })
          : t('admin.receivers.add')
      }
      submitLabel={t('admin.receivers.submit')}
      schema={receiverSchema}
      initialValues={receiver ?? NEW_RECEIVER}
      save={useSaveReceiver(!receiver)}
      onClose={onClose}
    >
      {!receiver && <CodeField name="buyerNumber" label={t('admin.receivers.buyerNumber')} />}
      <TextField name="name" label={t('admin.receivers.name')} autoCapitalize="words" />
      <EmailField autoComplete="off" hint={t('admin.receivers.emailHint')} />
      {receiver && (
        <SwitchField
          name="isActive"
          label={t('admin.receivers.active')}
          hint={t('admin.receivers.activeHint')}
        />
      )}
    </ChangeSheet>
  );
}
