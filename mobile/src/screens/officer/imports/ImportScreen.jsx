import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScreenFrame } from '../../../components/Screen';
import { useErrorText } from '../../../hooks/useApi';
import { useImport } from '../../../hooks/useImport';
import { ChipGroup } from '../components/ChipGroup';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';

const KINDS = ['licences', 'quota'];

function ImportFooter({ csvImport }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { preview, error } = csvImport;
  const canImport = preview?.errors.length === 0 && preview.changes.length > 0;
  return (
    <>
      {csvImport.isFileTooLarge && <Banner tone="danger" text={t('imports.tooLarge')} />}
      {error && <Banner tone="danger" text={getErrorText(error)} />}
      {canImport ? (
        <Button
          label={t('imports.submit', { count: preview.changes.length })}
          isLoading={csvImport.isImporting}
          onPress={csvImport.importFile}
        />
      ) : (
        <Button
          icon="folder-open-outline"
          label={t(preview ? 'imports.chooseAgain' : 'imports.choose')}
          isLoading={csvImport.isChecking}
          onPress={csvImport.chooseFile}
        />
      )}
    </>
  );
}

function ImportResult({ report, onImportAnother, onDone }) {
  const { t } = useTranslation();
  const { changes, invitationCount } = report;
  return (
    <Screen
      title={t('imports.title')}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <EmptyState
        icon="checkmark"
        tone="success"
        title={
          changes.length > 0
            ? t('imports.done', { count: changes.length })
            : t('imports.alreadyDone')
        }
        hint={t('imports.doneHint')}
      >
        {invitationCount > 0 && (
          <Banner icon="mail-outline" text={t('imports.invited', { count: invitationCount })} />
        )}
        <Button variant="outline" label={t('imports.importAnother')} onPress={onImportAnother} />
      </EmptyState>
    </Screen>
  );
}

export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(KINDS[0]);
  const csvImport = useImport(kind);
  const { fileName, preview, result, reset } = csvImport;
  const footer = <ImportFooter csvImport={csvImport} />;

  function selectKind(selectedKind) {
    reset();
    setKind(selectedKind);
  }

  if (result) {
    return (
      <ImportResult report={result} onImportAnother={reset} onDone={() => navigation.goBack()} />
    );
  }
  if (preview) {
    const discardButton = !csvImport.isImporting && (
      <IconButton icon="close" label={t('imports.discard')} onPress={reset} />
    );
    return (
      <ScreenFrame
        title={t(`imports.${kind}.previewTitle`)}
        trailing={discardButton}
        footer={footer}
      >
        <ImportPreview fileName={fileName} report={preview} />
      </ScreenFrame>
    );
  }
  return (
    <Screen title={t('imports.title')} footer={footer}>
      <ChipGroup
        label={t('imports.kind')}
        values={KINDS}
        getLabel={(value) => t(`imports.${value}.name`)}
        selectedValue={kind}
        onSelect={selectKind}
      />
      <ImportGuide kind={kind} />
    </Screen>
  );
}
