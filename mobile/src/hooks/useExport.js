import { useMutation } from '@tanstack/react-query';
import { toBrisbaneDate } from '../domain/time';
import { useShareDownload } from './useApi';
import { useRuntime } from './useRuntime';

/** `name` is `submissions` or `quota-balances`. The mutation's variable is the query parameters. */
export function useExport(name) {
  const { clock } = useRuntime();
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: (params) =>
      shareDownload({
        path: `/officer/exports/${name}`,
        params,
        fileName: `${name}-${toBrisbaneDate(clock.getNowMs())}.csv`,
        mimeType: 'text/csv',
      }),
  });
}
