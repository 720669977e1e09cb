import { t } from 'i18next';
import { z } from 'zod';
import {
  findPasswordProblem,
  isSamePassword,
  MIN_PASSWORD_LENGTH,
} from '../../services/encryption/password-rules';

const fieldsSchema = z.object({
  currentPassword: z.string(),
  password: z.string(),
  confirmation: z.string(),
  isAcknowledged: z.boolean(),
});

export type PasswordFields = z.infer<typeof fieldsSchema>;

export function createPasswordSchema(isChange: boolean) {
  return fieldsSchema.superRefine(async (fields, context) => {
    const addError = (name: keyof PasswordFields, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    const { currentPassword, password, confirmation, isAcknowledged } = fields;

    if (isChange && currentPassword === '') addError('currentPassword', t('errors.passwordEmpty'));
    const problem = await findPasswordProblem(password);
    if (problem === 'tooShort') {
      addError('password', t('encryption.form.tooShort', { count: MIN_PASSWORD_LENGTH }));
    } else if (problem === 'tooWeak') {
      addError('password', t('encryption.form.tooWeak'));
    } else if (isSamePassword(password, currentPassword)) {
      addError('password', t('encryption.form.unchanged'));
    }
    if (!isSamePassword(password, confirmation)) {
      addError('confirmation', t('encryption.form.mismatch'));
    }
    if (!isAcknowledged) addError('isAcknowledged', t('encryption.form.notAcknowledged'));
  });
}
