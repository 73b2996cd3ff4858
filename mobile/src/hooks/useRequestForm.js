import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { useErrorText } from './useApi';
import { useServices } from './useRuntime';

/**
 * A form that needs a connection. A refusal shows under its field, or else as `errorText`.
 * @param {object} options
 * @param {(values: object) => Promise<void>} options.send Receives the validated values.
 */
export function useRequestForm({ schema, initialValues, send }) {
  const { haptics } = useServices();
  const getErrorText = useErrorText();
  const [errorText, setErrorText] = useState(null);
  const isSendingRef = useRef(false);
  const form = useForm({ defaultValues: initialValues, resolver: yupResolver(schema) });

  function showError(error) {
    const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
      ([name]) => get(initialValues, name) !== undefined,
    );
    fieldErrors.forEach(([name, text]) => form.setError(name, { message: { text } }));
    if (fieldErrors.length === 0) setErrorText(getErrorText(error));
    haptics.signalError();
  }

  async function sendValues(values) {
    setErrorText(null);
    isSendingRef.current = true;
    await send(values).then(() => form.reset(form.getValues()), showError);
    isSendingRef.current = false;
  }

  const { isDirty, isSubmitting } = form.formState;
  return {
    isDirty,
    /** Unlike `isSubmitting`, it is current inside `send`, before the next render. */
    getIsSending: () => isSendingRef.current,
    form,
    errorText,
    isSubmitting,
    submit: () => form.handleSubmit(sendValues, haptics.signalError)(),
  };
}
