import type { z } from 'zod';
import { currentFormat } from '@/lib/format/use-format';
import { i18n } from '@/locales/i18n';

export type FormErrors<Draft> = { [Name in keyof Draft]?: string };

export type FormCheck<Draft, Value> =
  { value: Value } | { errors: FormErrors<Draft> };

export function describeIssue(issue: z.core.$ZodIssue): string {
  const limit = (bound: number | bigint) => ({
    limit: currentFormat().editable(Number(bound))
  });

  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('invalid.required');
  }

  if (issue.code === 'too_big') {
    return i18n.t(
      issue.origin === 'string' ? 'invalid.tooLong' : 'invalid.atMost',
      limit(issue.maximum)
    );
  }

  if (issue.code === 'too_small') {
    const numeric = issue.inclusive ? 'invalid.atLeast' : 'invalid.above';

    return i18n.t(
      issue.origin === 'string' ? 'invalid.tooShort' : numeric,
      limit(issue.minimum)
    );
  }

  return i18n.t('invalid.value');
}

/**
 * Checks a candidate against the schema that the server uses, and words each
 * fault under its top-level key. `own` errors, found earlier, take precedence.
 */
export function checkAgainst<Value>(
  schema: z.ZodType<Value>,
  candidate: unknown,
  own: Record<string, string | undefined> = {}
): FormCheck<Record<string, unknown>, Value> {
  const result = schema.safeParse(candidate, { reportInput: true });
  const errors = Object.fromEntries(
    Object.entries(own).filter(([, message]) => message !== undefined)
  );

  for (const issue of result.error?.issues ?? []) {
    errors[String(issue.path[0])] ??= describeIssue(issue);
  }

  return result.success && Object.keys(errors).length === 0
    ? { value: result.data }
    : { errors };
}
