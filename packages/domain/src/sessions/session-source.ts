import type { Capture, CardEntry } from '../schemas/capture.schema';
import type { Session, SessionSource } from '../schemas/session.schema';

const SOURCES: Record<Capture['via'], SessionSource> = {
  manual: 'manual',
  scan: 'scan',
  file: 'scoreboard',
  provider: 'scoreboard',
  program: 'scoreboard'
};

/** A scoreboard's shots are locked. */
export function getSource({
  capture
}: Pick<Session, 'capture'>): SessionSource {
  return SOURCES[capture.via];
}

/** True when a file or a provider gave the shots, and may give more. */
export function isImported({ capture }: Pick<Session, 'capture'>): boolean {
  return capture.via === 'file' || capture.via === 'provider';
}

/** The cards that gave the shots, without those that were merged in. */
export function listOwnCards({
  cards = []
}: Pick<Session, 'cards'>): CardEntry[] {
  return cards.filter(card => !card.mergedFrom);
}

/** The card that names the session. */
export function getFirstCard({
  cards
}: Pick<Session, 'cards'>): CardEntry | undefined {
  return cards?.find(card => !card.mergedFrom);
}

/** True when the user has overruled the source. Naming a discipline that it left open is no edit. */
export function isEditedSource(
  session: Session,
  unscoredRounds: number
): boolean {
  const hint = getFirstCard(session)?.disciplineHint;

  return (
    session.shotRoles !== undefined ||
    unscoredRounds > 0 ||
    (hint !== undefined && hint !== session.disciplineCode)
  );
}

/** The discipline follows the source's, unless the user has chosen another. */
export function followsSource(session: Session): boolean {
  return (
    session.disciplineCode === (getFirstCard(session)?.disciplineHint ?? null)
  );
}
