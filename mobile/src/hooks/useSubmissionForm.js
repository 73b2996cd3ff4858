import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { toIsoString, toMs } from '../domain/time';
import { areValuesEqual, pickChangedValues, useDraftAutosave, useFormSource } from './useFormDraft';
import { useRuntime, useUserScope } from './useRuntime';

/**
 * The life of a fisher's form: draft, validation, review, queueing and the result screen.
 * @param {object} options
 * @param {string} options.title
 * @param {string} [options.operationId]
 * @param {string} [options.draftKey] Tells apart the drafts of one route. Default: `operationId`.
 * @param {object} options.initialValues JSON values. A draft or a resent item overrides them.
 * @param {(values: object) => boolean} [options.shouldSaveDraft] Lets a form that fills itself in
 *   wait for the fisher's own input.
 * @param {boolean} [options.shouldRefreshDraft] A resumed draft takes the current `initialValues`
 *   for the fields that the fisher did not change, such as "now" or the trip's landing place.
 * @param {(nowMs: number) => import('yup').Schema} options.buildSchema
 * @param {(values: object, nowMs: number) => object[]} options.buildSubmissions Returns
 *   `{ entityType, content }` in sending order. One that only accompanies the form's own
 *   submission also has `form`, which reopens it for fixing.
 */
export function useSubmissionForm(options) {
  const { title, operationId = null, draftKey = operationId, initialValues } = options;
  const { services, clock } = useRuntime();
  const { outboxStore, draftStore, sender } = useUserScope();
  const navigation = useNavigation();
  const route = useRoute();
  const { id, formKey, draft, resentItem } = useFormSource(draftKey);
  const [reviewedSubmissions, setReviewedSubmissions] = useState(null);
  const [hasStorageError, setHasStorageError] = useState(false);
  const [resumedDraft, setResumedDraft] = useState(draft);
  const isQueueingRef = useRef(false);

  /** An item that is resent unchanged keeps its time, and is judged at that time. */
  function getSubmissionTimeMs(values) {
    const isUnchanged = areValuesEqual(values, resentItem?.form.values);
    return isUnchanged ? toMs(resentItem.submittedAt) : clock.getNowMs();
  }

  const [baseValues] = useState(resentItem?.form.values ?? initialValues);
  const draftValues =
    draft && options.shouldRefreshDraft ? pickChangedValues(draft) : draft?.values;
  const form = useForm({
    defaultValues: { ...baseValues, ...draftValues },
    resolver: (values, ...resolverArguments) =>
      yupResolver(options.buildSchema(getSubmissionTimeMs(values)))(values, ...resolverArguments),
  });
  const formRoute = {
    routeName: route.name,
    params: { ...route.params, operationId: operationId ?? undefined },
  };
  const draftState = useDraftAutosave({
    form,
    baseValues,
    draftFields: { id, formKey, title, operationId, ...formRoute },
    shouldSave: (values) => !isQueueingRef.current && (options.shouldSaveDraft?.(values) ?? true),
  });

  function buildItems(validValues) {
    const values = form.getValues();
    const submittedAtMs = getSubmissionTimeMs(values);
    return options.buildSubmissions(validValues, submittedAtMs).map((submission) => ({
      id: submission.form ? services.generateId() : id,
      operationId:
        submission.entityType === 'pre_trip_notice' ? id : (submission.content.operationId ?? null),
      submittedAt: toIsoString(submittedAtMs),
      form: { ...formRoute, values },
      ...submission,
    }));
  }

  async function queueItems(validValues) {
    if (isQueueingRef.current) return;
    isQueueingRef.current = true;
    try {
      await outboxStore.getState().enqueue(buildItems(validValues));
    } catch (error) {
      isQueueingRef.current = false;
      setHasStorageError(true);
      services.haptics.signalError();
      services.crashReporter.reportError(error);
      return;
    }
    sender.restart();
    services.haptics.signalSuccess();
    navigation.replace('SubmissionResult', { submissionId: id });
    await deleteDraft();
  }

  function deleteDraft() {
    return draftStore.getState().deleteDraft(id).catch(services.crashReporter.reportError);
  }

  function returnToErrors() {
    setReviewedSubmissions(null);
    services.haptics.signalError();
  }

  return {
    form,
    title,
    resentItem,
    draftState,
    resumedDraft,
    hasStorageError,
    /** Null while the fields are shown. */
    reviewedSubmissions,
    edit: () => setReviewedSubmissions(null),
    review: () =>
      form.handleSubmit((values) => setReviewedSubmissions(buildItems(values)), returnToErrors)(),
    /** Validates again, as a deadline can pass while the review step is open. */
    submit: () => form.handleSubmit(queueItems, returnToErrors)(),
    discardDraft() {
      form.reset(baseValues);
      setResumedDraft(null);
      return deleteDraft();
    },
  };
}
