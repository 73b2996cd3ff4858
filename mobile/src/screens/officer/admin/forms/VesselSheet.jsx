import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { SwitchField } from '../../../../components/form/SwitchField';
import { TextField } from '../../../../components/form/TextField';
import { vesselSchema } from '../../../../domain/admin/forms';
import { useRemoveVessel, useSaveVessel } from '../../../../hooks/useAdminChanges';
import { ChangeSheet } from './ChangeSheet';
import { CodeField } from './fields';
import { useRemovalProps } from './useRemovalProps';

/** Changes `vessel`, or without one adds a vessel to `licence`. */
export function VesselSheet({ licence, vessel, onClose }) {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const removalProps = useRemovalProps(useRemoveVessel(vessel?.id), onClose);
  const confirmation = isRemoving && {
    ...removalProps,
    title: t('admin.vessels.removeTitle', { name: vessel.name }),
    message: t('admin.vessels.removeEffect'),
    confirmLabel: t('admin.vessels.removeConfirm'),
    onClose: () => setIsRemoving(false),
  };
  return (
    <ChangeSheet
      title={vessel?.name ?? t('admin.vessels.addTitle', { number: licence.number })}
      submitLabel={t('admin.vessels.submit')}
      schema={vesselSchema}
      initialValues={{
        name: vessel?.name ?? '',
        mark: vessel?.mark ?? '',
        trackerId: vessel?.trackerId ?? '',
        isPrimary: vessel?.isPrimary ?? licence.primaryVesselId === null,
      }}
      save={useSaveVessel(licence.id, vessel?.id)}
      confirmation={confirmation}
      onClose={onClose}
    >
      <TextField name="name" label={t('admin.vessels.name')} autoCapitalize="words" />
      <CodeField name="mark" label={t('admin.vessels.mark')} />
      <TextField
        name="trackerId"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('admin.vessels.trackerId')}
        hint={t('admin.vessels.trackerHint')}
      />
      <SwitchField
        name="isPrimary"
        label={t('admin.vessels.primary')}
        hint={t('admin.vessels.primaryHint')}
      />
      {vessel && (
        <Button
          variant="link"
          icon="trash-outline"
          label={t('admin.vessels.remove')}
          onPress={() => setIsRemoving(true)}
        />
      )}
    </ChangeSheet>
  );
}
