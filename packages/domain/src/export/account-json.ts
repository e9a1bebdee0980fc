import type { Firing } from '../gear/gear-usage';
import { PUBLIC_KINDS, createPublicView } from '../public-api/public-records';
import type { Fields } from '../public-api/public-shape';
import { showSessionFields } from '../public-api/session-view';
import { KINDS, type Entity, type Kind } from '../schemas/kinds';
import type { Session } from '../schemas/session.schema';
import type { Settings } from '../schemas/settings.schema';
import { createShotsWriter } from './shots-json';
import { getSummary, type SummarySource } from './summary-source';

export const EXPORT_FORMAT = 3;

/** Settings are in the header, and an import can be undone only in the account that made it. */
const LISTED_KINDS = KINDS.filter(
  kind => kind !== 'settings' && kind !== 'imports'
);

/** A record of an export, as it is stored. */
export interface ExportedRecord {
  kind: Kind;
  id: string;
  data: Record<string, unknown>;
}

export interface AccountContents extends SummarySource {
  email: string;
  exportedAt: string;
  settings: Settings;
  /** Newest first. */
  summaries: readonly Firing[];
  list(kind: Kind): Iterable<Entity<Kind>>;
}

/** Without the closing brace, so that more fields can follow. */
function openObject(fields: Fields): string {
  return JSON.stringify(fields).slice(0, -1);
}

/**
 * Every record as the REST API shows it: one JSON document, in parts, with a record to a line.
 * That view leaves some things out, so each record also carries its `stored` form, which an import restores.
 */
export function* accountJson(account: AccountContents): Generator<string> {
  const { email, exportedAt, settings } = account;
  const view = createPublicView(account.summaries);
  const stringifyShots = createShotsWriter();

  yield openObject({
    formatVersion: EXPORT_FORMAT,
    email,
    exportedAt,
    settings
  });

  for (const kind of LISTED_KINDS) {
    const publicKind = PUBLIC_KINDS.find(each => each === kind);
    let separator = '\n';

    yield `,\n"${kind}":[`;

    for (const { id, ...stored } of account.list(kind)) {
      if (kind === 'sessions') {
        const session = stored as Session;
        const fields = showSessionFields(
          session,
          getSummary(account, id, session)
        );

        // In three parts, so that the long one is not copied.
        yield `${separator}${openObject(Object.assign({ id }, fields))},"shots":[`;
        yield stringifyShots(session);
        yield `],"stored":${JSON.stringify(stored)}}`;
      } else {
        const fields = publicKind && view(publicKind, id, stored);

        yield separator + JSON.stringify({ id, ...fields, stored });
      }

      separator = ',\n';
    }

    yield '\n]';
  }

  yield '}\n';
}
