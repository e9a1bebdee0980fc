import type { z } from 'zod';
import { invalidInput } from '@shooting/sync/service/api-error';

/** Refuses with a message that names the first field at fault. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);

  if (result.success) {
    return result.data;
  }

  const [issue] = result.error.issues;

  throw invalidInput(
    [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ')
  );
}
