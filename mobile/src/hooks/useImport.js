import { useMutation } from '@tanstack/react-query';
import { MS_PER_MINUTE } from '../domain/time';
import { useApiMutation, useShareDownload } from './useApi';
import { useServices } from './useRuntime';

const MAX_FILE_BYTES = 1_000_000;
const UPLOAD_TIMEOUT_MS = 2 * MS_PER_MINUTE;

function isTooLarge(file) {
  return file?.size > MAX_FILE_BYTES;
}

function uploadFile(api, path, file) {
  const formData = new FormData();
  formData.append('file', file.upload);
  return api.postForm(path, formData, { timeout: UPLOAD_TIMEOUT_MS });
}

export function useTemplateSharing(kind) {
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: () =>
      shareDownload({
        path: `/officer/imports/${kind}/template`,
        fileName: `landfall-${kind}-template.csv`,
        mimeType: 'text/csv',
      }),
  });
}

/** The steps of importing a file of `kind` (`licences` or `quota`): choose, preview and import. */
export function useImport(kind) {
  const { files, haptics } = useServices();
  const path = `/officer/imports/${kind}`;
  const preview = useApiMutation({ send: (api, file) => uploadFile(api, `${path}/preview`, file) });
  const commit = useApiMutation({
    send: (api, file) => uploadFile(api, path, file),
    topics: ['authorities', 'quota', 'tracker'],
    onSuccess: () => haptics.signalSuccess(),
  });
  const choice = useMutation({
    mutationFn: () => files.pickDocument(),
    onSuccess(file) {
      if (!file) return;
      commit.reset();
      preview.reset();
      if (!isTooLarge(file)) preview.mutate(file);
    },
  });

  return {
    fileName: preview.variables?.name,
    preview: preview.data,
    result: commit.data,
    error: choice.error ?? preview.error ?? commit.error,
    isFileTooLarge: isTooLarge(choice.data),
    isChecking: preview.isPending,
    isImporting: commit.isPending,
    chooseFile: () => choice.mutate(),
    importFile: () => commit.mutate(preview.variables),
    reset: () => [choice, preview, commit].forEach((mutation) => mutation.reset()),
  };
}
