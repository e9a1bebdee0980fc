import { z } from 'zod';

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
