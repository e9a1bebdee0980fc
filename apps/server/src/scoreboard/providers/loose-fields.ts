import type { Shot } from '@shooting/domain/sessions/shot';
import { z } from 'zod';

const MAX_RADIUS_MM = 1000;

/** Control characters and lone surrogates, some of which a database cannot store. */
const UNPRINTABLE = /[^\P{Cc}\n]|\p{Cs}/gu;

/** Text, or a number as text. Anything else reads as empty. */
export function looseText(longest = 200) {
  return z
    .union([z.string(), z.number()])
    .transform(value =>
      String(value).trim().slice(0, longest).replace(UNPRINTABLE, '')
    )
    .catch('');
}

/** A list that may be null or absent. */
export function looseList<T>(item: z.ZodType<T>) {
  return z
    .array(item)
    .nullish()
    .transform(list => list ?? []);
}

/** A number, also as text. Anything else reads as undefined. */
export const looseNumber = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number())
  .optional()
  .catch(undefined);

/** Devices write 0/0, or a far-off point, for a shot that they could not place. */
export function toPosition(
  value: number,
  xMm = NaN,
  yMm = NaN
): Pick<Shot, 'xMm' | 'yMm'> {
  const radius = Math.hypot(xMm, yMm);

  // Adding 0 turns -0.00 into 0.
  return radius < MAX_RADIUS_MM && (radius > 0 || value >= 10)
    ? { xMm: xMm + 0, yMm: yMm + 0 }
    : {};
}
