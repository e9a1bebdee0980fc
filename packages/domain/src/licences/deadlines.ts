import { addMonths } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import { isSameCalibre } from '../gear/calibres';
import type { Licence, Paper } from '../gear/gear-records';
import type { SessionSummary } from '../sessions/session-summary';
import { compareText } from '../sorted';
import { listPermits, type Permit } from './limits';

/** A date by which the user must act. */
export type Deadline = { id: string; expiryDate: PlainDate } & (
  | { kind: 'licence' | 'activity'; licence: Licence }
  | { kind: 'permit'; licence: Licence; permit: Permit }
  | { kind: 'document'; document: Paper }
);

/** The sessions come newest first. */
export function findLastMatchDay(
  sessions: readonly Pick<SessionSummary, 'day' | 'isMatch'>[],
  today: PlainDate
): PlainDate | undefined {
  return sessions.find(({ isMatch, day }) => isMatch && day <= today)?.day;
}

/** The last day for the next match, where the user has set a period. A renewal does not move it. */
export function getActivityDeadline(
  {
    class: type,
    activityMonths,
    issueDate,
    firstIssueDate = issueDate
  }: Licence,
  lastMatchDay: PlainDate | undefined
): PlainDate | undefined {
  const heldSince = firstIssueDate < issueDate ? firstIssueDate : issueDate;

  return type === 'F' && activityMonths
    ? addMonths(lastMatchDay ?? heldSince, activityMonths)
    : undefined;
}

/** False once it is archived, or a later permit covers the same calibres. */
export function awaitsRenewal(permit: Permit, licence: Licence): boolean {
  return (
    !permit.isArchived &&
    !listPermits(licence).some(
      other =>
        other.to > permit.to &&
        other.firearmId === permit.firearmId &&
        Boolean(other.exceptsCalibre) === Boolean(permit.exceptsCalibre) &&
        (!other.calibre || isSameCalibre(other.calibre, permit.calibre))
    )
  );
}

function listLicenceDeadlines(
  licence: Licence,
  lastMatchDay: PlainDate | undefined
): Deadline[] {
  const { id, expiryDate } = licence;
  const matchBy = getActivityDeadline(licence, lastMatchDay);
  const deadlines: Deadline[] = [{ kind: 'licence', id, expiryDate, licence }];

  for (const permit of listPermits(licence)) {
    if (awaitsRenewal(permit, licence)) {
      deadlines.push({
        kind: 'permit',
        id: `${id}/${permit.id}`,
        expiryDate: permit.to,
        licence,
        permit
      });
    }
  }

  if (matchBy) {
    deadlines.push({
      kind: 'activity',
      id: `${id}/activity`,
      expiryDate: matchBy,
      licence
    });
  }

  return deadlines;
}

/** Soonest first, without what is archived. */
export function listDeadlines(
  licences: readonly Licence[],
  documents: readonly Paper[],
  lastMatchDay: PlainDate | undefined
): Deadline[] {
  return licences
    .filter(licence => !licence.isArchived)
    .flatMap(licence => listLicenceDeadlines(licence, lastMatchDay))
    .concat(
      documents.flatMap((document): Deadline[] => {
        const { id, expiryDate, isArchived } = document;

        return expiryDate && !isArchived
          ? [{ kind: 'document', id, expiryDate, document }]
          : [];
      })
    )
    .sort((a, b) => compareText(a.expiryDate, b.expiryDate));
}

/** A document's name for a lock screen, without a number that was typed into it. */
export function getDiscreetName({ name, number }: Paper): string {
  return (number ? name.split(number).join('…') : name).replace(
    // Five digits or more, however they are grouped.
    /(?:\d \d|\S)+/g,
    word => (word.replace(/\D/g, '').length >= 5 ? '…' : word)
  );
}
