import { nameKey } from '@shooting/domain/gear/names';
import { guessDisciplineByName } from '../cards/discipline-names';
import type { ColumnRole, SheetKind } from './sheet.types';

type Rules<Kind extends SheetKind> = [ColumnRole<Kind> | null, RegExp][];

const DATE = /\b(?:date|fecha|datum)\b|^(?:day|dia|data|when)$/;
const TIME = /^(?:start )?(?:time|hora)\b/;
const DISCIPLINE = /dis[cz]iplin|modalidad|modalitat|^mod$|especialidad/;
const FIREARM =
  /^(?:firearm|gun|weapon|arma|waffe|pistola?|rifle|carabina)(?: used| usada| utilizada)?$/;
const SESSION_ID = /^(?:session id|id de sesion)$/;

/** The first match decides, and null is a column that is worked out from others. */
const RULES: { [Kind in SheetKind]: Rules<Kind> } = {
  sessions: [
    ['sessionId', SESSION_ID],
    ['otherLots', /^(?:other lots|otros lotes)$/],
    [
      null,
      /%|\b(?:average|avg|mean|media|medio|promedio|poten[ct]ial|rhythm|ritmo|source|origen|best|mejor|worst|peor|diff?|acumulado|year|ano|month|mes|week|semana)\b/
    ],
    [null, /\b(?:per|por|points|puntos|pts|score) (?:shot|disparo|tiro)$/],
    [
      null,
      /^(?=.*\b(?:total|points|puntos|pts|score)\b).*\b(?:ranking|league|liga|team|equipos?|running|cumulative)\b/
    ],
    ['date', DATE],
    ['time', TIME],
    ['discipline', DISCIPLINE],
    ['notes', /\bnot[ae]s?\b|comm?ent|observ|^obs$|remark|bemerk/],
    ['dryFire', /dry fire|en seco/],
    ['warmupShots', /warm|sight|ensayo|calentamiento|de prueba/],
    [
      'innerTens',
      /inner|innen|interior|mouche|mosca|\bcent(?:ro|re|er)s\b|^(?:(?:n|no|num|total)(?: de| of)? )?(?:10 ?)?[xv](?: ?s| count)?$|^(?:di|it)$/
    ],
    [
      'total',
      /^(?:total|score|result|points|punt)\D* \d+ (?:shots|disp|tiros)/
    ],
    ['shots', /\b(?:shots?|disparos|disp|tiros|rounds|schuss|schusszahl)\b/],
    ['maxTotal', /^(?:m.x|out of|possible|posibles?\b|sobre$)/],
    [
      'series',
      /^(?:s|ser|series?|t|tanda|e|entrada|string|card|tarjeta|blanco|diana) ?\d\d?$|^\d\d? ?(?:a|st|nd|rd|th)? (?:series?|tanda|entrada)$|^(?:series|parciales)$|^(?:\d|1[0-2])a?$/
    ],
    [
      'stage',
      /^(?:stage|fase|parte|half) ?\d|^\d ?(?:a|st|nd|rd)? (?:stage|fase|parte|half)|^(?:precision|rapid|rapid[oa]|duelo?|kneeling|prone|standing|rodillas?|tendido|(?:de )?pie)$|^(?:150|20|10) ?(?:s|se[cg]\w*)?$/
    ],
    [
      'fieldSize',
      /field size|participant|competitors|entrants|entries|inscritos|tiradores/
    ],
    [
      'rank',
      /\b(?:rank|ranking|placing|position|posicion|pos|puesto|clasif\w*|platz)\b/
    ],
    [
      'total',
      /^(?:tot|pts|ptos|punt|marca$)|\b(?:total|scores?|results?|resultado|points|puntos|ringe|ergebnis|gesamt|suma?)\b/
    ],
    ['matchLevel', /\b(?:level|nivel|ambito)\b/],
    [
      'venue',
      /\b(?:venue|range|place|location|where|club|lugar|campo|galeria|sede|ciudad|localidad|ort)\b/
    ],
    ['matchName', /(?:match|competition|event) name|nombre de/],
    [
      'match',
      /match|competi|campeonato|tirada|torneo|trofeo|event|prueba|wettkampf|^(?:type|tipo)\b/
    ],
    ['firearm', FIREARM],
    ['ammunition', /ammo|ammunition|munici|pellet|balin/]
  ],
  purchases: [
    ['date', DATE],
    [
      null,
      /\b(?:box|boxes|cajas?|stock|saldo|remaining|restante|acumulad[oa]s?|running|cumulative|anual|year|ano)\b/
    ],
    [
      'pricePerRound',
      /(?:price|cost|precio|coste).*\b(?:each|round|unit\w*|unidad|ud|cartucho|disparo)\b|^unit (?:price|cost)/
    ],
    [
      'quantity',
      /\b(?:quantity|qty|rounds|units|cantidad|cant|unidades|uds|cartuchos)\b/
    ],
    [
      'totalPrice',
      /\b(?:price|cost|paid|amount|total|precio|coste|importe|pagado|euros?|eur)\b/
    ],
    ['calibre', /^cal(?:ib\w+)?$/],
    ['licence', /licen[cs]|permiso de armas/],
    [
      'permit',
      /\b(?:permit|permiso|autorizacion|authori[sz]ation|charged to|cargo)\b/
    ],
    ['atRange', /^(?:used|consum\w+) .*\b(?:range|campo|galeria)\b/],
    [
      'shop',
      /\b(?:shop|store|dealer|seller|supplier|vendor|where|armeria|tienda|proveedor|vendedor|establecimiento|comercio|lugar|donde)\b/
    ],
    ['lot', /\b(?:lote?|batch)\b/],
    ['firearm', FIREARM],
    [
      'ammunition',
      /ammo|ammunition|munici|cartridge|cartucho|brand|marca|model|product|articulo|item|descrip/
    ]
  ],
  shots: [
    ['sessionId', SESSION_ID],
    ['date', DATE],
    ['time', TIME],
    ['discipline', DISCIPLINE],
    ['shotRole', /^(?:kind|tipo)$/],
    ['seriesNo', /^series?$/],
    ['shotNo', /^(?:shot|disparo)$/],
    ['value', /^(?:value|valor)$/],
    ['isX', /^(?:inner ten|diez interior)$/],
    ['x', /^x mm$/],
    ['y', /^y mm$/]
  ]
};

/** Several columns can hold these. */
const REPEATING: ColumnRole[] = ['series', 'stage', 'notes', 'ammunition'];

export function findRole(
  kind: SheetKind,
  heading: string
): ColumnRole | null | undefined {
  const key = nameKey(heading.slice(0, 60).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/10\s?\*/, '10x')
    .replace(/[^a-z\d%]+/g, ' ')
    .trim();
  const rules: [ColumnRole | null, RegExp][] = RULES[kind];
  const rule = rules.find(([, pattern]) => pattern.test(key));

  // A column headed `LG 40` holds that course's totals.
  return rule
    ? rule[0]
    : kind === 'sessions' && guessDisciplineByName(heading)
      ? 'total'
      : undefined;
}

export function canRepeat(role: ColumnRole, heading = ''): boolean {
  return (
    REPEATING.includes(role) ||
    (role === 'total' && guessDisciplineByName(heading) !== null)
  );
}
