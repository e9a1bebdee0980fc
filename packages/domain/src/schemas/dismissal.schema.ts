import { z } from 'zod';
import { derivedId } from './derived-ids';
import { recordId } from './fields';

/** An offer about some sessions that the user turned down, so that no device makes it again. */
export const dismissalSchema = z.object({
  offer: z.string().min(1).max(40),
  sessionIds: z.array(recordId).min(1).max(2)
});

export type Dismissal = z.infer<typeof dismissalSchema>;

export function createDismissal(offer: string, ...ids: string[]): Dismissal {
  return { offer, sessionIds: ids.sort() };
}

/** The same on every device. */
export function getDismissalId({ offer, sessionIds }: Dismissal): string {
  return derivedId('dismissal', offer, ...sessionIds);
}

export type IsDismissed = (offer: string, ...sessionIds: string[]) => boolean;

export function indexDismissals(dismissals: readonly Dismissal[]): IsDismissed {
  const toKey = ({ offer, sessionIds }: Dismissal) =>
    `${offer} ${sessionIds.join()}`;
  const keys = new Set(dismissals.map(toKey));

  return (...dismissal) => keys.has(toKey(createDismissal(...dismissal)));
}
