import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useErrorText } from '../../../hooks/useApi';

export function SelectionToggle({ selection }) {
  const { t } = useTranslation();
  return selection.isActive ? (
    <IconButton icon="close" label={t('inbox.selection.stop')} onPress={selection.stop} />
  ) : (
    <IconButton
      icon="checkbox-outline"
      label={t('inbox.selection.start')}
      onPress={() => selection.start([])}
    />
  );
}

export function SelectionFooter({ selection }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { selectedIds, acknowledgement } = selection;
  const count = selectedIds.length;
  if (count === 0) {
    return (
      <Button
        variant="outline"
        label={t('inbox.selection.selectRoutine')}
        onPress={selection.selectRoutine}
      />
    );
  }
  return (
    <>
      {acknowledgement.isError && (
        <Banner tone="danger" text={getErrorText(acknowledgement.error)} />
      )}
      <Button
        icon="checkmark-done"
        label={t('inbox.selection.acknowledge', { count })}
        isLoading={acknowledgement.isPending}
        onPress={selection.acknowledge}
      />
    </>
  );
}

/** A hint while selecting, and afterwards the outcome of the acknowledgement. */
export function SelectionBanner({ selection }) {
  const { t } = useTranslation();
  const { isSuccess, data, variables } = selection.acknowledgement;
  if (selection.isActive) return <Banner text={t('inbox.selection.hint')} />;
  if (!isSuccess) return null;
  const count = data.acknowledgedIds.length;
  const skippedCount = variables.submissionIds.length - count;
  return (
    <Banner
      tone="success"
      title={t('inbox.selection.acknowledged', { count })}
      text={skippedCount > 0 && t('inbox.selection.skipped', { count: skippedCount })}
    />
  );
}
