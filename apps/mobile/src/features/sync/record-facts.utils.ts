import type { Data, Kind } from '@shooting/domain/schemas/kinds';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import { currentDisciplineNames } from '@/lib/discipline-names';
import { formatTotal } from '@/lib/format/format-total';
import type { Formats } from '@/lib/format/formats';

type Facts = (string | false | null | undefined)[];

const MAX_FACT = 80;

const FACTS: { [K in Kind]: (data: Data<K>, format: Formats) => Facts } = {
  settings: () => [],
  sessions(session, format) {
    const { total, scoring } = summariseSession('', session);

    return [
      currentDisciplineNames().session(session),
      format.day(session.day),
      total !== null && formatTotal(format, total, scoring),
      session.notes
    ];
  },
  firearms: ({ name, calibre, type }) => [name, calibre, type],
  ammo: ({ name, calibre }) => [name, calibre],
  purchases: ({ date, quantity, totalPriceCents }, format) => [
    format.day(date),
    format.number(quantity),
    totalPriceCents !== undefined && format.money(totalPriceCents)
  ],
  maintenance: ({ date, note }, format) => [format.day(date), note],
  documents: ({ name, expiryDate }, format) => [
    name,
    expiryDate && format.day(expiryDate)
  ],
  sights: ({ date, clicksH, clicksV }, format) => [
    format.day(date),
    `${format.signed(clicksH)} / ${format.signed(clicksV)}`
  ],
  licences: (licence, format) => [
    licence.class,
    licence.number,
    format.day(licence.expiryDate)
  ],
  disciplines: ({ name }) => [name],
  goals: ({ disciplineCode, total }, format) => [
    currentDisciplineNames().discipline(disciplineCode),
    format.editable(total)
  ],
  dismissals: () => [],
  imports: () => [],
  recommendations: ({ text }) => [text]
};

/** Enough of any record for its owner to recognise it. */
export function describeRecord<K extends Kind>(
  kind: K,
  data: Data<K>,
  format: Formats
): string {
  return FACTS[kind](data, format)
    .flatMap(fact => (fact ? fact.slice(0, MAX_FACT) : []))
    .join(' · ');
}
