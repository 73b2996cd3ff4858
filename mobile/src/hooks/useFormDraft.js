import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { toIsoString } from '../domain/time';
import { useRuntime, useUserScope } from './useRuntime';

/**
 * Returns what a form opens with: its stored `draft`, the failed `resentItem` that the route's
 * `resendId` names, and the `id` that its submission will have.
 */
export function useFormSource(draftKey) {
  const { services } = useRuntime();
  const { draftStore, outboxStore } = useUserScope();
  const route = useRoute();

  const [source] = useState(() => {
    const resendId = route.params?.resendId;
    const resentItem = outboxStore
      .getState()
      .items.find((item) => item.id === resendId && item.state === 'failed');
    const formKey = resentItem ? resentItem.id : `${route.name}/${draftKey}`;
    const draft = draftStore.getState().drafts.find((candidate) => candidate.formKey === formKey);
    return { formKey, draft, resentItem, id: (draft ?? resentItem)?.id ?? services.generateId() };
  });
  return source;
}

export function areValuesEqual(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the values of `draft` that the fisher changed. */
export function pickChangedValues({ values, changedNames }) {
  return Object.fromEntries(changedNames.map((name) => [name, values[name]]));
}

/** Saves `form` as a draft on every change. Returns null, `saved` or `failed`. */
export function useDraftAutosave({ form, baseValues, draftFields, shouldSave }) {
  const { clock } = useRuntime();
  const { draftStore } = useUserScope();
  const [saveState, setSaveState] = useState(null);

  const saveValues = useEffectEvent((values) => {
    if (!shouldSave(values)) return;
    const changedNames = Object.keys(values).filter(
      (name) => !areValuesEqual(values[name], baseValues[name]),
    );
    const draft = {
      ...draftFields,
      values,
      changedNames,
      updatedAt: toIsoString(clock.getNowMs()),
    };
    draftStore
      .getState()
      .saveDraft(draft)
      .then(
        () => setSaveState('saved'),
        () => setSaveState('failed'),
      );
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Only a change to a field has a `name`; a reset or a validation has none.
        callback: ({ name, values }) => name && saveValues(values),
      }),
    [form],
  );
  return saveState;
}
