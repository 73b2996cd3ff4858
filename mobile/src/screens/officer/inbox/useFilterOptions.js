import { useTranslation } from 'react-i18next';
import { FLAGS } from '../../../components/submission/Flags';
import { INBOX_KINDS, INBOX_STATES } from '../../../domain/inbox';
import { useReference } from '../../../hooks/useReference';

/** Returns the `{ value, label }` options of each filter that is chosen from a list. */
export function useFilterOptions() {
  const { t } = useTranslation();
  const { fisheries } = useReference();
  const unset = { value: '', label: t('inbox.filters.all') };
  return {
    state: [unset, ...INBOX_STATES.map((value) => ({ value, label: t(`inbox.states.${value}`) }))],
    kind: [
      unset,
      ...INBOX_KINDS.map((value) => ({ value, label: t(`submission.kinds.${value}`) })),
    ],
    flag: [
      unset,
      { value: 'any', label: t('inbox.filters.anyFlag') },
      ...FLAGS.map((value) => ({ value, label: t(`submission.flags.${value}.label`) })),
    ],
    fishery: [unset, ...fisheries.map(({ code, name }) => ({ value: code, label: name }))],
  };
}
