import { object, string } from 'yup';
import { emailSchema, nameSchema } from './fieldSchemas';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;
const CODE_LENGTH = 12;

const newPasswordSchema = string()
  .min(MIN_PASSWORD_LENGTH, {
    key: 'account.errors.passwordTooShort',
    values: { min: MIN_PASSWORD_LENGTH },
  })
  .max(MAX_PASSWORD_LENGTH, {
    key: 'fields.errors.tooLong',
    values: { max: MAX_PASSWORD_LENGTH },
  });

const codeSchema = string()
  .transform((text) => text.replace(/[^0-9a-z]/gi, ''))
  .length(CODE_LENGTH, { key: 'account.errors.codeLength', values: { length: CODE_LENGTH } });

export const resetRequestSchema = object({ email: emailSchema });

export const codeRedemptionSchema = object({
  email: emailSchema,
  code: codeSchema,
  newPassword: newPasswordSchema,
});

export const passwordChangeSchema = object({
  currentPassword: string().required('account.errors.currentPasswordRequired'),
  newPassword: newPasswordSchema,
});

export const personSchema = object({
  displayName: nameSchema.required('people.nameRequired'),
  email: emailSchema,
});

/** Returns the first letters of the first and last words of `displayName`. */
export function getInitials(displayName) {
  const letters = displayName.split(/\s+/).map((word) => Array.from(word)[0]);
  return (letters.length > 1 ? letters[0] + letters[letters.length - 1] : letters[0]).toUpperCase();
}
