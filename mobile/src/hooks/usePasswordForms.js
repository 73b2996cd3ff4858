import { codeRedemptionSchema, passwordChangeSchema, resetRequestSchema } from '../domain/accounts';
import { useRequestForm } from './useRequestForm';
import { useRuntime, useSession, useUserScope } from './useRuntime';

export function useResetRequestForm({ initialEmail, onSent }) {
  const { publicApi } = useRuntime();
  return useRequestForm({
    schema: resetRequestSchema,
    initialValues: { email: initialEmail },
    async send(values) {
      await publicApi.post('/auth/password-reset-requests', values);
      onSent(values.email);
    },
  });
}

/** Sets a password with the code of an invitation or a reset, and signs the user in. */
export function useCodeRedemptionForm({ initialEmail }) {
  const { publicApi } = useRuntime();
  const startSession = useSession((session) => session.startSession);
  return useRequestForm({
    schema: codeRedemptionSchema,
    initialValues: { email: initialEmail, code: '', newPassword: '' },
    send: async (values) => startSession(await publicApi.post('/auth/code-redemptions', values)),
  });
}

export function usePasswordChangeForm({ onChanged }) {
  const { api } = useUserScope();
  return useRequestForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    async send(values) {
      await api.put('/auth/password', values);
      onChanged();
    },
  });
}
