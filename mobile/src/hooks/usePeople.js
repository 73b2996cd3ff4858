import { personSchema } from '../domain/accounts';
import { useApiList, useApiMutation, useApiQuery } from './useApi';
import { useRequestForm } from './useRequestForm';

const PATH = '/officer/users';
const TOPIC = 'authorities';

export function usePeople({ search, role }) {
  return useApiList({ topic: TOPIC, path: PATH, params: { search, role } });
}

export function usePerson(userId) {
  // Signing in publishes no live update, and an officer must see a phone to sign it out.
  return useApiQuery({ topic: TOPIC, path: `${PATH}/${userId}`, staleTime: 0 });
}

/** The mutation's variable is `resend-invitation`, `sign-out`, `deactivate` or `reactivate`. */
export function usePersonAction(userId, { onSuccess } = {}) {
  return useApiMutation({
    send: (api, action) => api.post(`${PATH}/${userId}/${action}`),
    topics: [TOPIC],
    onSuccess,
  });
}

/** `onAdded` receives the new person. */
export function useAddPersonForm({ onAdded }) {
  const mutation = useApiMutation({
    send: (api, values) => api.post(PATH, values),
    topics: [TOPIC],
  });
  return useRequestForm({
    schema: personSchema,
    initialValues: { role: 'fisher', displayName: '', email: '' },
    send: (values) => mutation.mutateAsync(values).then(onAdded),
  });
}

export function useEditPersonForm(person, { onSaved }) {
  const mutation = useApiMutation({
    send: (api, values) => api.put(`${PATH}/${person.id}`, values),
    topics: [TOPIC],
    onSuccess: onSaved,
  });
  return useRequestForm({
    schema: personSchema,
    initialValues: { displayName: person.displayName, email: person.email },
    send: mutation.mutateAsync,
  });
}
