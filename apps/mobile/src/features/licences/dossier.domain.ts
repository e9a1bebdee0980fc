import type {
  Licence,
  Paper,
  Purchase
} from '@shooting/domain/gear/gear-records';
import { countRoundsHeld } from '@shooting/domain/gear/stock';
import { listSupplies } from '@shooting/domain/gear/supplies';
import { groupByKey } from '@shooting/domain/group-by';
import {
  buildQuotaLedger,
  listRunningTotals
} from '@shooting/domain/licences/quota-ledger';
import {
  getStanding,
  listLimitStandings,
  type LimitStanding
} from '@shooting/domain/licences/standings';
import type {
  PdfBlock,
  PdfContent,
  PdfTable
} from '@shooting/domain/pdf/pdf.types';
import type { Session } from '@shooting/domain/schemas/session.schema';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import type { useLicenceText } from '@/features/gear';
import { formatTotal } from '@/lib/format/format-total';
import { joinFacts } from '@/lib/format/join-facts';
import { filterPickable, listByName, reversed } from '@/lib/lists';
import { i18n } from '@/locales/i18n';

type Words = ReturnType<typeof useLicenceText>;

type Match = Pick<SessionSummary, 'day' | 'total' | 'scoring'> &
  Pick<Session, 'matchName' | 'venue' | 'rank' | 'fieldSize'> & {
    discipline: string;
  };

interface Papers {
  licences: Licence[];
  documents: Paper[];
  /** Newest first. */
  matches: Match[];
}

const heading = (text: string, level?: 2): PdfBlock => ({
  type: 'heading',
  text,
  level
});
const note = (text: string): PdfBlock => ({ type: 'text', text });
const column = (title: string, flex = 1) => ({ title, flex });
const figures = (title: string, flex = 1) =>
  ({ title, flex, align: 'right' }) as const;

function buildTable(
  columns: PdfTable['columns'],
  rows: PdfTable['rows']
): PdfBlock[] {
  return rows.length > 0 ? [{ type: 'table', columns, rows }] : [];
}

function describeStanding(
  { t, counted }: Words,
  { limit, applies, used, remaining }: LimitStanding
): string {
  const isCap = limit.basis === 'stock';
  const left = isCap ? 'allowance.room' : 'allowance.remain';

  return joinFacts(
    t(isCap ? 'allowance.held' : 'allowance.bought', counted(used)),
    applies
      ? t(remaining < 0 ? 'allowance.over' : left, counted(Math.abs(remaining)))
      : t('allowance.notInForce')
  );
}

function listPapers(
  { t, index, format, className, capacity, expiry }: Words,
  { licences, documents }: Papers
) {
  const describeExpiry = ({ expiryDate, isArchived }: Licence | Paper) =>
    expiryDate
      ? [
          format.day(expiryDate),
          isArchived ? t('record.archived') : expiry({ expiryDate }).badge.label
        ]
      : [];
  const expiryColumns = [
    column(t('expiryDate'), 1.2),
    column(t('dossier.state'))
  ];

  return [
    ...buildTable(
      [
        column(t('one'), 0.7),
        column(t('dossier.capacity'), 1.4),
        column(t('number')),
        column(t('issueDate'), 1.2),
        ...expiryColumns
      ],
      licences.map(each => [
        className(each),
        capacity(each).text,
        each.number,
        format.day(each.issueDate),
        ...describeExpiry(each)
      ])
    ),
    ...buildTable(
      [
        column(t('document.title'), 3.1),
        column(t('number'), 1.2),
        ...expiryColumns
      ],
      documents.map(each => [
        joinFacts(each.name, index.firearms.get(each.firearmId ?? '')?.name),
        each.number,
        ...describeExpiry(each)
      ])
    )
  ];
}

function listFirearms({ t, index }: Words) {
  return buildTable(
    [
      column(t('statement.firearm'), 1.8),
      column(t('dossier.type')),
      column(t('statement.calibre')),
      column(t('dossier.serial')),
      column(t('dossier.guia')),
      column(t('one'), 0.6)
    ],
    filterPickable(listByName(index.firearms)).map(each => [
      each.name,
      each.type,
      each.calibre,
      each.serialNumber,
      each.guiaNumber,
      index.licences.get(each.licenceId ?? '')?.class
    ])
  );
}

function listMatches({ t, format }: Words, matches: Match[]) {
  return [...groupByKey(matches, ({ day }) => day.slice(0, 4))].flatMap(
    ([year, own]) => [
      heading(
        joinFacts(year, t('dossier.matchCount', { count: own.length })),
        2
      ),
      ...buildTable(
        [
          column(t('word.date')),
          column(t('dossier.match'), 3),
          column(t('word.discipline'), 2),
          figures(t('dossier.score'), 0.7),
          figures(t('dossier.rank'), 0.7)
        ],
        own.map(
          ({
            day,
            matchName,
            venue,
            discipline,
            total,
            scoring,
            rank,
            fieldSize
          }) => [
            format.day(day),
            joinFacts(matchName, venue),
            discipline,
            total === null ? undefined : formatTotal(format, total, scoring),
            rank ? [rank, fieldSize].filter(Boolean).join(' / ') : undefined
          ]
        )
      )
    ]
  );
}

function tabulatePurchases(
  { t, index, format }: Words,
  lastColumn: string,
  rows: [Purchase, string][]
) {
  return buildTable(
    [
      column(t('word.date')),
      column(t('statement.ammo'), 2.4),
      column(t('statement.shop'), 1.6),
      figures(t('statement.quantity'), 0.8),
      figures(lastColumn, 1.5)
    ],
    reversed(rows).map(
      ([{ date, ammoProfileId, lotNumber, shop, quantity }, last]) => {
        const ammo = index.ammo.get(ammoProfileId);

        return [
          format.day(date),
          joinFacts(ammo?.name, ammo?.calibre, lotNumber),
          shop,
          format.number(quantity),
          last
        ];
      }
    )
  );
}

function listQuotas(words: Words, licence: Licence): PdfBlock[] {
  const { t, index, format, today, counted, limitName, chargeName } = words;
  const ledger = buildQuotaLedger(index, licence);
  const accounts = [...ledger.quotas, ...reversed(ledger.permits)];
  const charged = new Set(accounts.flatMap(account => account.purchases));
  const others = (index.purchasesByLicence.get(licence.id) ?? []).filter(
    each => !charged.has(each)
  );

  return [
    ...accounts
      .filter(
        ({ limit, purchases }) =>
          purchases.length > 0 ||
          !index.firearms.get(limit.firearmId ?? '')?.isArchived
      )
      .flatMap(account => [
        heading(limitName(account.limit), 2),
        note(describeStanding(words, getStanding(ledger, account, today))),
        ...tabulatePurchases(
          words,
          t('dossier.used'),
          listRunningTotals(account).map(({ purchase, used }) => [
            purchase,
            t('dossier.ofLimit', {
              ...counted(used),
              limit: format.number(account.limit.quantity)
            })
          ])
        )
      ]),
    ...(others.length > 0 ? [heading(t('dossier.uncounted'), 2)] : []),
    ...tabulatePurchases(
      words,
      '',
      others.map(each => [
        each,
        ledger.charges.has(each.id)
          ? t('limit.none')
          : chargeName(ledger, each.id)
      ])
    )
  ];
}

function listStock(words: Words, licences: Licence[]) {
  const { t, index, format, today, limitName, className } = words;
  const count = (lots: Purchase[]) =>
    format.number(countRoundsHeld(index, lots, today));
  const caps = filterPickable(licences).flatMap(licence =>
    listLimitStandings(buildQuotaLedger(index, licence), today)
      .filter(({ limit, applies }) => applies && limit.basis === 'stock')
      .map(standing => [
        joinFacts(className(licence), limitName(standing.limit)),
        describeStanding(words, standing)
      ])
  );

  return [
    ...buildTable(
      [
        column(t('statement.calibre'), 3),
        figures(t('dossier.inStock')),
        figures(t('dossier.reloads')),
        figures(t('dossier.atRange'))
      ],
      listSupplies(index, today)
        .filter(({ stock }) => stock !== null)
        .map(({ calibre, profiles, lots }) => [
          calibre || profiles[0]?.name,
          count(lots),
          count(lots.filter(lot => lot.isReload)),
          count(lots.filter(lot => lot.isUsedAtRange))
        ])
    ),
    ...buildTable(
      [column(t('permit.holdingCap'), 1.5), figures(t('dossier.state'))],
      caps
    )
  ];
}

/** What a renewal or an inspection asks for. */
export function buildDossier(words: Words, papers: Papers): PdfContent {
  const { t, format, today, fullName } = words;
  const sections: [string, PdfBlock[]][] = [
    [t('route.licences'), listPapers(words, papers)],
    [t('firearms'), listFirearms(words)],
    [t('dossier.matches'), listMatches(words, papers.matches)],
    ...papers.licences.map((licence): [string, PdfBlock[]] => [
      joinFacts(t('dossier.purchases'), fullName(licence)),
      listQuotas(words, licence)
    ]),
    [t('dossier.stock'), listStock(words, papers.licences)]
  ];

  return {
    title: t('dossier.title'),
    subtitle: t('dossier.asOf', { date: format.day(today) }),
    footer: t('dossier.footer'),
    language: i18n.language,
    blocks: sections.flatMap(([title, blocks]) => [
      heading(title),
      ...(blocks.length > 0 ? blocks : [note(t('dossier.nothing'))])
    ])
  };
}
