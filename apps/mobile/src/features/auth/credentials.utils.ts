import { RefusedError } from '@shooting/sync/client/errors';
import {
  emailSchema,
  newPasswordSchema,
  PASSWORD_LENGTH
} from '@shooting/sync/protocol/accounts';
import type { FormCheck, FormErrors } from '@/lib/forms/form-check';
import { i18n } from '@/locales/i18n';

export function checkRequired(text: string): string | undefined {
  return text === '' ? i18n.t('invalid.required') : undefined;
}

export function checkEmail(text: string): string | undefined {
  return emailSchema.safeParse(text).success
    ? undefined
    : i18n.t('problem.email', { ns: 'auth' });
}

export function checkNewPassword(text: string): string | undefined {
  if (newPasswordSchema.safeParse(text).success) {
    return undefined;
  }

  return text.length < PASSWORD_LENGTH.min
    ? i18n.t('invalid.tooShort', { limit: PASSWORD_LENGTH.min })
    : i18n.t('invalid.tooLong', { limit: PASSWORD_LENGTH.max });
}

export function toFormCheck<Draft>(
  draft: Draft,
  errors: FormErrors<Draft>
): FormCheck<Draft, Draft> {
  return Object.values(errors).some(Boolean) ? { errors } : { value: draft };
}

/** For a `catch`: handles the server's refusal with that code, and rethrows the rest. */
export function onRefusal(code: string, handle: () => void) {
  return (error: unknown): void => {
    if (!(error instanceof RefusedError && error.code === code)) {
      throw error;
    }

    handle();
  };
}
