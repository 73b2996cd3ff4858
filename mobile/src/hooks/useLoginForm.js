import { object, string } from 'yup';
import { emailSchema } from '../domain/fieldSchemas';
import { useRequestForm } from './useRequestForm';
import { useRuntime, useSession } from './useRuntime';

const loginSchema = object({
  email: emailSchema,
  password: string().required('auth.passwordRequired'),
});

export function useLoginForm() {
  const { publicApi } = useRuntime();
  const expiredEmail = useSession((session) => session.expiredEmail);
  const startSession = useSession((session) => session.startSession);
  const requestForm = useRequestForm({
    schema: loginSchema,
    initialValues: { email: expiredEmail ?? '', password: '' },
    send: async (credentials) => startSession(await publicApi.post('/auth/login', credentials)),
  });
  return { ...requestForm, hasSessionEnded: Boolean(expiredEmail) };
}
