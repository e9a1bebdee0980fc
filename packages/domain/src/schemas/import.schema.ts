import { z } from 'zod';
import { recordId } from './fields';

/** A kind, or an id. A setting's id is its name. */
const name = z.string().min(1).max(64);
const fields = z.record(z.string(), z.unknown());

/** What undoing an import needs. It names no file: that could be a person's name. A large import is several records. */
export const importSchema = z.object({
  /** Milliseconds since 1970, as on its cards. */
  importedAt: z.int(),
  /** The ids of each kind. */
  added: z.record(name, z.array(name)).optional(),
  /** Records that were there before, with the fields that it changed. */
  updated: z
    .array(
      z.object({
        kind: z.enum(['sessions', 'purchases']),
        id: recordId,
        before: fields,
        after: fields
      })
    )
    .optional(),
  /** Sessions that the user had deleted. */
  restored: z.array(recordId).optional(),
  /** What its Undo removed. Only a session's tombstone says so itself. */
  undone: z.array(name).optional()
});

export type ImportPart = z.infer<typeof importSchema>;
export type ImportUpdate = NonNullable<ImportPart['updated']>[number];
